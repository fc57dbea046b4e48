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
  agaricus-arvensis: The destroying angel keeps white gills and has a bag at the base. The horse mushroom has a cogwheel ring, an aniseed smell, dark brown spores and no bag. Gill colour does not separate young buttons.
  agaricus-bisporus: The destroying angel has white gills, white spores and a bagged bulb. The button mushroom has pinkish, then dark brown gills and a short stem without a bag.
  coprinus-comatus: A young destroying angel can be as white and oval as a shaggy inkcap, but its cap is smooth and it rises from a bag. The inkcap has upturned scales, no bag, and gills that turn pink, then black.
  hygrophorus-eburneus: The destroying angel has crowded, free gills, a fragile ring and a bag. The ivory woodwax has thick, widely spaced gills running down a slimy stem with neither ring nor bag.
  amanita-verna: The destroying angel has a conical cap and shaggy stem and fruits from summer on. The fool's mushroom has a flatter cap and smoother stem and comes in spring. Both are deadly.
  macrolepiota-procera: The destroying angel has a smooth white cap, a white, shaggy stem with a fragile ring, and a bag. The parasol has brown cap scales, a brown snakeskin stem with a thick sliding ring, and no bag. Both have white gills and spores.
  volvariella-volvacea: Both rise from a bag, and the destroying angel often loses its ring. It is white throughout, with white spores; the paddy straw mushroom has a grey-brown cap and pink spores. Closed buttons cannot be separated reliably.
