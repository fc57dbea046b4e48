description: A squat white pasture mushroom whose gills are bright pink even when young. Deadly white amanitas and the yellow stainer are regularly gathered in its place.
features:
  cap: 4–10 cm, white and silky, sometimes with fine brownish scales; domed, then flat. Does not bruise bright yellow.
  gills: Free and crowded, pink at first, then chocolate to blackish brown; never white.
  stem: 3–8 cm, white, tapering at the base, with a thin ring that soon wears away. No bulb or bag.
  sporePrint: Dark chocolate brown.
  flesh: White, faintly pink when cut, not chrome yellow in the stem base. Mushroomy smell.
habitat: In rings and groups in grazed, lightly manured grassland, usually away from trees.
lookAlikes: {}
