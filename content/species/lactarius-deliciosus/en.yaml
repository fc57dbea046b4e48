description: An orange milkcap of pine woods that bleeds carrot-coloured milk. Wounds and old caps slowly take on green stains.
features:
  cap: 5–15 cm, with a sunken centre, salmon orange with darker concentric bands; the edge is smooth, never woolly.
  gills: Crowded, orange, slightly running down the stem; they bleed orange milk and bruise green.
  stem: 3–7 cm, soon hollow, pale orange with darker shallow pits.
  sporePrint: Cream to pale ochre.
  flesh: Brittle and pale, orange at the edges from the milk, greening after hours; fruity smell.
habitat: Only with pines, on sandy or chalky soil, often in young plantations and along grassy edges.
lookAlikes:
  lactarius-torminosus: The woolly milkcap has white milk and a shaggy pinkish cap edge, and grows with birch. The saffron milkcap has orange milk and a bald cap, and grows with pine.
  paxillus-involutus: The brown rollrim has no milk, a felty inrolled edge, gills that bruise dark brown and brown spores. The saffron milkcap bleeds orange milk, bruises green and has pale spores.
