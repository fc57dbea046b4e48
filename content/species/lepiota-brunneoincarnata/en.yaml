description: A small, scaly mushroom with wine-pink tints that carries the same poisons as the death cap. It grows close to houses and is taken for a young parasol or a lawn mushroom.
features:
  cap: 2–7 cm, whitish with rings of wine-brown scales around a darker centre.
  gills: White to cream, crowded and free.
  stem: 2–5 cm, pinkish, with dark scaly belts below a woolly ring zone. No movable ring and no bag.
  sporePrint: White.
  flesh: White, flushed pink in the stem. Faint smell of unripe fruit.
habitat: In lawns, parks, gardens, dunes and wood edges, mainly in warm regions.
toxicity:
  effect: Amatoxins destroy the liver and survive cooking. A few of these small caps can kill.
  onset: Vomiting and diarrhoea usually after 6–24 hours, liver failure two to four days later. Call emergency services without waiting for symptoms.
lookAlikes:
  marasmius-oreades: The deadly dapperling has a scaly cap, crowded gills and scaly belts on the stem. The fairy ring champignon has a smooth cap, widely spaced gills and a bare, tough stem. They can share a lawn.
  tricholoma-terreum: The deadly dapperling has wine-brown scales, free white gills and a belted stem. The grey knight has a felted grey cap, notched greyish gills and a smooth white stem.
  agaricus-campestris: The deadly dapperling has white gills and spores and wine-brown scales on cap and stem. The field mushroom has pink, then dark brown gills and brown spores.
