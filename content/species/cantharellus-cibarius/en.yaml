description: An egg-yellow mushroom with blunt, forked ridges where others have gills. It grows slowly and returns to the same patch of moss for many years.
features:
  cap: 3–10 cm, convex, then shallowly funnelled with a wavy edge; evenly egg yellow, smooth and dry.
  gills: Thick, shallow ridges, forked and cross-veined, running down the stem; they are part of the cap flesh.
  stem: 3–8 cm, solid, tapering downwards, coloured like the cap; no ring or veil.
  sporePrint: Cream to pale yellow.
  flesh: Whitish with a yellow rind, firm and stringy; smells of apricots.
habitat: In groups on acid, nutrient-poor soil among moss or thin litter under conifers, beech, oak and birch; never in tufts on wood. In North America the name is used for several close relatives.
lookAlikes:
  cortinarius-rubellus: The deadly webcap has a pointed tawny cap, true gills that turn rusty, yellowish veil bands on the stem and rust-brown spores. The chanterelle has blunt ridges running down the stem, no veil and pale spores. They grow in the same moss.
  cortinarius-orellanus: The fool's webcap has a felty orange-brown cap, broad rusty gills that end at the stem and rust-brown spores. The chanterelle is yellow, with shallow forked ridges running down the stem and pale spores.
  omphalotus-olearius: The jack-o'-lantern has thin, crowded true gills and orange flesh, and grows in tufts from wood or buried roots. The chanterelle has blunt forked ridges and whitish flesh, and grows from soil.
  omphalotus-illudens: The eastern jack-o'-lantern forms large clumps on stumps and roots, with sharp unforked gills and orange flesh. The chanterelle stands on soil, with blunt forked ridges and whitish flesh.
  hygrophoropsis-aurantiaca: The false chanterelle is soft and floppy, with thin, crowded, deep orange gills and orange-tinted flesh. The chanterelle is firm, with thick yellow ridges, whitish flesh and an apricot smell.
  turbinellus-floccosus: The scaly vase is a deep, hollow cone with coarse orange scales inside and cream wrinkles outside. The chanterelle is solid, smooth on top and evenly yellow.
