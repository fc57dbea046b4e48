description: An egg-yellow mushroom with blunt, forked ridges where others have gills. It grows slowly and returns to the same patch of moss for many years.
features:
  cap: 3–10 cm, convex, then shallowly funnelled with a wavy edge; evenly egg yellow, smooth and dry.
  gills: Thick, shallow ridges, forked and cross-veined, running down the stem; they are part of the cap flesh.
  stem: 3–8 cm, solid, tapering downwards, coloured like the cap; no ring or veil.
  sporePrint: Cream to pale yellow.
  flesh: Whitish with a yellow rind, firm and stringy; smells of apricots.
habitat: In groups on acid, nutrient-poor soil among moss or thin litter under conifers, beech, oak and birch; never in tufts on wood.
lookAlikes: {}
