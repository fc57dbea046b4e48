description: A small, frosted white mushroom of lawns that is rich in muscarine. Its rings can run through those of the fairy ring champignon.
features:
  cap: 2–6 cm, flat to slightly sunken, with a white frosting that cracks in rings to show pinkish buff beneath.
  gills: Whitish to buff, crowded, broadly attached or running slightly down the stem.
  stem: 2–4 cm, coloured like the cap, fibrous but easily broken, without a ring.
  sporePrint: White.
  flesh: Thin and whitish, unchanging. Faintly sweet or floury smell.
habitat: In rings and groups in lawns, pasture, verges and dunes, often on sandy soil.
toxicity:
  effect: Muscarine causes heavy sweating, drooling, tears, vomiting and a slow pulse. Large doses can stop the breathing or the heart; hospitals have an antidote.
  onset: Usually after 15 minutes to 2 hours. Call emergency services at once.
lookAlikes:
  marasmius-oreades: The fool's funnel has a frosted, flat or sunken cap and crowded gills joined broadly to the stem. The fairy ring champignon has a tan cap with a bump, widely spaced, almost free gills and a very tough stem.
  clitopilus-prunulus: The fool's funnel has white spores, elastic flesh and gills that barely run down the stem. The miller has pink spores, crumbly flesh and gills that run far down and turn pink. Both can smell of flour, and young ones are nearly identical.
  hygrophorus-eburneus: The fool's funnel is dry and frosted, with thin, crowded gills. The ivory woodwax is slimy on cap and stem, with thick, widely spaced gills.
  pleurotus-ostreatus: The fool's funnel is small and thin, with a central stem, and grows in turf. The oyster mushroom forms fleshy, overlapping shelves on wood, with a short side stem or none.
