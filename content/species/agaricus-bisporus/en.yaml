description: The mushroom of the shops, which also grows wild on rich soil, usually in a brown, scaly form. A wild mushroom that looks like a shop one can be a deadly amanita.
features:
  cap: 5–12 cm, brown with flat fibrous scales, or white; domed, with a margin that overhangs the gills.
  gills: Free and crowded, dull pink, then dark brown.
  stem: 3–7 cm, white and stout, with a thick, narrow ring. No bulb or bag.
  sporePrint: Dark brown.
  flesh: White, turning faintly pinkish red when cut. Mushroomy smell.
habitat: On compost, manure, garden soil and verges; near coasts also in cypress litter.
lookAlikes:
  agaricus-xanthodermus: The button mushroom reddens slightly when cut. The yellow stainer turns chrome yellow at the stem base and smells of ink.
  amanita-phalloides: The button mushroom has pinkish, then brown gills and no bag. A young or pale death cap has white gills and a bulb wrapped in a bag.
