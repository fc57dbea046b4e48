description: A common bonnet of leaf litter that may be lilac, pink, blue-grey or nearly white. Whatever the colour, it smells of radish.
features:
  cap: 2–5 cm, usually lilac, paler when dry; bell-shaped then flat, with a lined margin when moist.
  gills: Whitish to pale lilac, broad, attached and linked by cross-veins.
  stem: 4–8 cm, smooth, hollow and brittle, with white hairs at the base.
  sporePrint: White.
  flesh: Thin and watery. Clear smell of radish when crushed.
habitat: Scattered in leaf and needle litter in all kinds of woodland, sometimes in mossy grass.
toxicity:
  effect: Causes stomach upset, sometimes with sweating and drooling. Small amounts of muscarine have been reported.
  onset: Usually after 30 minutes to 3 hours.
lookAlikes: {}
