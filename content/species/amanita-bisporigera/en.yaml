description: The commonest deadly white amanita of eastern North America. It is slender and spotless, and often appears on lawns that have oaks nearby. Several near-identical relatives, such as Amanita virosiformis, are just as deadly.
features:
  cap: 3–10 cm, white or faintly tan at the centre, smooth; egg-shaped, then flat, with an ungrooved margin.
  gills: White even when old, crowded, free or barely attached.
  stem: 6–14 cm, white and often finely shaggy, with a thin skirt near the top and a round bulb in a white bag.
  sporePrint: White.
  flesh: White, unchanging. Odourless when young, sickly sweet with age.
habitat: Singly or in small groups in oak and mixed woods and under garden trees, from eastern Canada to Mexico.
toxicity:
  effect: Very rich in amatoxins, which destroy the liver and kidneys and withstand cooking. One cap can kill.
  onset: Cramps, vomiting and diarrhoea usually after 6–24 hours, then a lull before the liver fails. Call emergency services without waiting for symptoms.
lookAlikes:
  agaricus-arvensis: The eastern destroying angel has white gills, white spores and a bag at the base. The horse mushroom has a cogwheel ring and no bag, and its gills darken to chocolate brown, though they start nearly white.
  agaricus-bisporus: The eastern destroying angel is slender, with white gills and a bagged bulb. The button mushroom is squat, with pinkish, then dark brown gills and no bag.
  volvariella-volvacea: Both emerge from a bag. The eastern destroying angel has a ring and white spores; the paddy straw mushroom has a grey-brown cap, no ring and pink spores. Closed buttons cannot be separated reliably.
  amanita-jacksonii: Both begin as white eggs in the same oak woods. The eastern destroying angel is white throughout; Jackson's slender Caesar has a red-orange cap and yellow gills and stem.
  hygrophorus-eburneus: The eastern destroying angel has free, crowded gills, a ring and a bag. The ivory woodwax has widely spaced gills running down a slimy, ringless stem.
