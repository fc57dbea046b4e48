description: A squat white pasture mushroom whose gills are bright pink even when young. Deadly white amanitas and the yellow stainer are regularly gathered in its place.
features:
  cap: 4–10 cm, white and silky, sometimes with fine brownish scales; domed, then flat. Does not bruise bright yellow.
  gills: Free and crowded, pink at first, then chocolate to blackish brown; never white.
  stem: 3–8 cm, white, tapering at the base, with a thin ring that soon wears away. No bulb or bag.
  sporePrint: Dark chocolate brown.
  flesh: White, faintly pink when cut, not chrome yellow in the stem base. Mushroomy smell.
habitat: In rings and groups in grazed, lightly manured grassland, usually away from trees.
lookAlikes:
  agaricus-xanthodermus: The field mushroom has a slight ring and a tapering base, and its flesh turns faintly pink. The yellow stainer has a large ring and a bulbous base that turns chrome yellow at once when cut, and smells of ink.
  clitocybe-rivulosa: The field mushroom has a ring and free gills that go from pink to dark brown. The fool's funnel, in the same turf, has no ring, white spores and whitish gills joined to the stem.
  entoloma-sinuatum: Both can show pink gills. The field mushroom has a ring, free gills and dark brown spores; the livid pinkgill has no ring, notched gills, pink spores and a floury smell.
  inosperma-erubescens: The field mushroom has a domed cap, a ring and free, bright pink gills. The deadly fibrecap has a conical, splitting cap, no ring and pale gills that turn clay brown, and it stains brick red.
  amanita-bisporigera: The field mushroom has pink, then brown gills and no bulb. The eastern destroying angel, which also grows on lawns near oaks, has white gills, white spores and a bulb in a bag.
  amanita-verna: The field mushroom has pink, then brown gills and a bare, tapering base. The fool's mushroom keeps white gills and has a bulb in a bag.
  amanita-ocreata: The field mushroom has pink, then brown gills and brown spores. The western destroying angel has white gills, white spores and a buried bag, and grows in grass within reach of oak roots.
