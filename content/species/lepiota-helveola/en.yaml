description: A small, pinkish-tawny dapperling of warm regions with the same poisons as the death cap. Only a microscope separates it from several equally deadly relatives.
features:
  cap: 2–7 cm, domed, then flat with a low bump; pinkish to tawny scales in rings on a whitish ground.
  gills: White to cream, crowded and free.
  stem: 2–5 cm, pinkish, fibrous and hollow, with a fragile whitish ring that often disappears. No bag.
  sporePrint: White.
  flesh: White, turning faintly wine-pink where handled. Faint sweetish smell.
habitat: In grass in parks, meadows and woodland clearings, mainly in southern Europe.
toxicity:
  effect: Amatoxins cause liver failure that can be fatal. Cooking and drying do not remove them.
  onset: Vomiting and diarrhoea usually after 6–24 hours, liver failure days later. Call emergency services without waiting for symptoms.
lookAlikes:
  macrolepiota-procera: Lepiota helveola is rarely wider than 7 cm and has a short, pinkish stem with a fleeting ring. The parasol is over 15 cm tall and has a snakeskin stem with a thick double ring.
  marasmius-oreades: Lepiota helveola has a scaly cap, crowded gills and a fragile stem with traces of a ring. The fairy ring champignon has a smooth cap, widely spaced gills and a tough, bare stem.
