description: A fleshy fibrecap of early summer that starts white and slowly stains brick red. It holds enough muscarine to kill and is picked in error for St George's mushroom.
features:
  cap: 3–9 cm, conical to bell-shaped, radially fibrous and splitting; whitish, then straw and brick red.
  gills: Narrowly attached; whitish, then olive-brown, bruising red.
  stem: 4–10 cm, white and firm, reddening with age or handling, without a ring.
  sporePrint: Dull ochre brown.
  flesh: White, reddening only slowly. Fruity smell when young, later unpleasant; never floury.
habitat: Under beech, lime and hornbeam on chalky soil, in woods, parks and grassy verges.
toxicity:
  effect: Large amounts of muscarine cause drenching sweat, drooling, narrowed pupils and a slow pulse. Without the antidote, heart or lung failure can be fatal.
  onset: From a few minutes to 2 hours. Call emergency services at once.
lookAlikes: {}
