description: A tropical, pink-spored mushroom grown on rice straw across Asia. People who know it from there have died after picking young death caps in Europe, North America and Australia.
features:
  cap: 5–12 cm, grey-brown with dark, silky streaks; egg-shaped, then bell-shaped.
  gills: Free and crowded, white at first, then pink.
  stem: 5–12 cm, whitish, without a ring, in a large grey-brown bag.
  sporePrint: Salmon pink.
  flesh: White and soft, unchanging. Faint earthy smell.
habitat: On warm, rotting straw, compost and woodchip heaps; rare outdoors in temperate regions.
toxicity:
  effect: Raw or undercooked, it contains volvatoxin, a heat-sensitive protein that damages cells and can upset the stomach.
  onset: Usually within a few hours. Symptoms after 6 hours or more may mean death cap poisoning and are an emergency. An early start does not rule that out, so always call a poison centre.
lookAlikes: {}
