description: A white relative of the death cap that appears in spring, when few people expect a deadly amanita. It is mainly Mediterranean and rare north of the Alps.
features:
  cap: 4–10 cm, satiny white, sometimes ochre at the centre; domed, then flat, with an ungrooved margin.
  gills: Always white, crowded and free.
  stem: 7–12 cm, white and nearly smooth, with a thin hanging ring and a bulb in a close-fitting bag.
  sporePrint: White.
  flesh: White, unchanging. Almost odourless when young.
habitat: In warm oak, chestnut and mixed pine woods, often half buried in sandy soil.
toxicity:
  effect: Contains the same liver-destroying amatoxins as the death cap. One mushroom can kill, cooked or not.
  onset: Usually 6–24 hours until severe vomiting and diarrhoea; liver failure follows within days. Call emergency services without waiting for symptoms.
lookAlikes:
  agaricus-arvensis: The fool's mushroom has white gills and spores and a bagged bulb. The horse mushroom smells of aniseed and has no bag, and its pale gills ripen dark brown.
  lycoperdon-perlatum: The egg of the fool's mushroom is smooth and holds a tiny cap, gills and stem, seen when it is cut lengthwise. The common puffball is finely spiny and has no such outline inside.
