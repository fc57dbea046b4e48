description: A small, pinkish dapperling of gardens and parks that has caused deaths in Europe and North America. It grows where children and dogs play.
features:
  cap: 2–6 cm, velvety pinkish brown, breaking into fine scales on a cream ground.
  gills: White to cream, crowded and free.
  stem: 3–6 cm, cream to pinkish, with woolly pink-brown bands below an indistinct ring zone.
  sporePrint: White.
  flesh: White, pinkish in the stem. Sweetish, fruity smell.
habitat: In lawns, flower beds, mulch and woods on rich soil.
toxicity:
  effect: Holds amatoxins at levels like those of the death cap. They destroy the liver, cooked or raw.
  onset: Vomiting and diarrhoea usually after 6–24 hours, then a false recovery before the liver fails. Call emergency services without waiting for symptoms.
lookAlikes:
  marasmius-oreades: The fatal dapperling has a finely scaly, pinkish cap, crowded gills and a banded stem. The fairy ring champignon has a smooth tan cap, widely spaced gills and a bare, tough stem. They can grow intermixed.
  agaricus-campestris: The fatal dapperling has white gills and spores and a finely scaly, pinkish cap. The field mushroom has pink, then chocolate gills and brown spores.
