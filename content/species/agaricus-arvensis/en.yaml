description: A large white grassland mushroom that smells of aniseed and has a cogwheel pattern beneath its ring. Its young gills are almost white, like those of deadly amanitas, and it accumulates cadmium.
features:
  cap: 7–20 cm, white to cream, silky; slowly turns brassy yellow where touched and stays so.
  gills: Free and crowded; whitish, then greyish pink, finally blackish brown.
  stem: 7–14 cm, white, slightly club-shaped, with a large hanging ring split like a cogwheel below. No bag.
  sporePrint: Dark brown to blackish brown.
  flesh: White and thick, not chrome yellow in the stem base. Smells of aniseed.
habitat: In rings in pasture, parks and grassy wood edges, often near stables.
lookAlikes:
  agaricus-xanthodermus: The horse mushroom yellows slowly and smells of aniseed. The yellow stainer turns chrome yellow within seconds, above all in the cut stem base, later fades to brown, and smells of ink or carbolic.
