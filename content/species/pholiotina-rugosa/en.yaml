description: A little brown mushroom with a conspicuous grooved ring halfway up its thin stem. North American collections contain the same poisons as the death cap.
features:
  cap: 1–3 cm, orange-brown, drying ochre; conical then flat, often wrinkled, lined at the margin.
  gills: Narrowly attached, pale ochre, then rust brown.
  stem: 2–6 cm, thin, browner below, with a thick, grooved ring that loosens and can fall off.
  sporePrint: Rust brown.
  flesh: Very thin and brownish. Little smell.
habitat: On woodchip, compost and rich soil in gardens, lawns and beside woodland paths.
toxicity:
  effect: Amatoxins can cause fatal liver failure. Drying and cooking leave them intact.
  onset: Vomiting and diarrhoea usually after 6–24 hours, liver failure days later. Call emergency services without waiting for symptoms.
lookAlikes:
  psilocybe-semilanceata: The wrinkled conecap has rusty gills and spores and a ring that can fall off. The liberty cap has a nipple-tipped cap, purple-brown spores and no ring. Both are poisonous, and the conecap can kill.
  marasmius-oreades: The wrinkled conecap has rusty gills and spores and a fragile, ringed stem. The fairy ring champignon has cream gills, white spores and a tough, ringless stem.
  galerina-marginata: The wrinkled conecap has a thick, grooved, loose ring. The funeral bell is usually larger, with a thin, collapsing ring and silvery fibres on the stem. Both grow on woodchip, and both are deadly.
