description: A pure white amanita with a conical cap and a shaggy stem, as lethal as the death cap. Young ones are mistaken for button mushrooms and puffballs.
features:
  cap: 5–10 cm, white, ivory at the centre. Egg-shaped, then conical to bell-shaped and often lopsided; sticky when damp.
  gills: Pure white at every age, crowded and free.
  stem: 8–15 cm, white and shaggy, with a fragile ring that is often torn or missing. The bulb sits in a white bag, deep in the moss.
  sporePrint: White.
  flesh: White, unchanging. The smell grows sweetish and unpleasant with age.
habitat: On damp, acid soil in mossy spruce, pine, birch and beech woods; most frequent in the north and in uplands.
toxicity:
  effect: Amatoxins cause liver and kidney failure. One cap can kill, and heat does not destroy the poison.
  onset: Usually 6–24 hours before vomiting and watery diarrhoea begin; the liver fails days later, after a seeming recovery. Call emergency services without waiting for symptoms.
lookAlikes:
  agaricus-campestris: The destroying angel has white gills, white spores and a long, shaggy stem rising from a bag. The field mushroom is squat, with pink, then dark brown gills and a tapering base without a bag.
