description: A silvery blue milkcap that bleeds deep indigo when cut. It is commonest along the Gulf Coast and in Mexico.
features:
  cap: 5–15 cm, sunken in the centre, sticky, banded in blue and silver-grey, staining green with age.
  gills: Crowded and indigo blue; they bleed blue milk and slowly bruise green.
  stem: 2–8 cm, silvery blue, often pitted, soon hollow; no veil.
  sporePrint: Cream to yellow.
  flesh: Brittle, turning indigo at once when cut and green later; mild smell.
habitat: On the ground in oak and pine woods.
lookAlikes:
  cortinarius-traganus: The gassy webcap, like other bluish webcaps, has no milk, a cobweb veil and rust-brown spores. The indigo milkcap bleeds blue milk and has no veil and cream spores.
  lepista-nuda: The wood blewit is violet, has an unbanded cap and gives no milk. The indigo milkcap is true blue, has a banded cap and bleeds blue milk.
