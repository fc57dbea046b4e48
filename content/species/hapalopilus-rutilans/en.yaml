description: A small, soft bracket that is cinnamon-coloured inside and out. It disproves the saying that no bracket fungus is poisonous.
features:
  cap: 3–12 cm, kidney- or cushion-shaped, dull cinnamon to ochre, finely felty.
  gills: Small, angular cinnamon pores; the tubes are joined together.
  stem: None; broadly attached to the wood.
  sporePrint: White.
  flesh: Pale cinnamon, soft and watery, light and brittle when dry; a drop of ammonia or lye turns it violet.
habitat: On dead branches and thin trunks of oak, hazel, rowan and birch, occasionally on fir.
toxicity:
  effect: Polyporic acid affects the brain, liver and kidneys, causing vomiting, dizziness and disturbed vision. Violet urine is typical.
  onset: After about 12 hours.
lookAlikes: {}
