description: A pale, brown-spored spring mushroom that often covers fresh mulch. It belongs to a group of species that are hard to separate, and deadly small brown mushrooms share its habitat.
features:
  cap: 3–8 cm, tan when moist, drying cream and often cracking; veil shreds hang from the margin.
  gills: Attached and crowded, whitish, then dull grey-brown.
  stem: 4–10 cm, whitish, with a thin, easily torn ring and white cords at the base.
  sporePrint: Tobacco brown.
  flesh: Whitish, unchanging. Smells of flour or cocoa.
habitat: On woodchip, in grass and beside paths in parks, gardens and open woods.
lookAlikes:
  pholiotina-rugosa: The spring fieldcap is fleshier and cream to tan, with dull brown spores and a floury smell. The wrinkled conecap, on the same mulch, is tiny and orange-brown, with rusty spores and a grooved ring.
  amanita-verna: The spring fieldcap has attached gills that turn brown, and cords at the stem base. The fool's mushroom has free white gills, white spores and a bagged bulb.
  stropharia-rugosoannulata: The spring fieldcap has a thin ring and brown gills and spores. A faded wine cap is stouter, with a thick, toothed ring, violet-grey gills and purple-black spores.
