description: A southern relative of the saffron milkcap, with duller colours. Its milk is wine red from the moment it is cut.
features:
  cap: 5–12 cm, sunken in the centre, dull orange to greyish pink, barely banded, staining green; the edge is bald.
  gills: Crowded, pale wine pink, slightly running down the stem; they bleed dark red.
  stem: 3–6 cm, pinkish with wine-red pits, becoming hollow.
  sporePrint: Cream to pale ochre.
  flesh: Firm and brittle, pale, stained wine red by the milk and greenish much later; fruity smell.
habitat: With pines on warm, dry limestone soil, mainly around the Mediterranean.
lookAlikes:
  lactarius-torminosus: The woolly milkcap has white milk and a shaggy cap edge, and needs birch. The bloody milkcap has wine-red milk and a bald edge, and needs pine.
  lactarius-deliciosus: The bloody milkcap has wine-red milk and pinkish gills. The saffron milkcap has carrot-orange milk and orange gills.
  paxillus-involutus: The brown rollrim has no milk, a felty inrolled edge and brown spores, and bruises dark brown. The bloody milkcap bleeds wine red, stains green and has pale spores.
