description: A pale lemon or white amanita with a large round bulb and a smell of raw potato. Its chief danger is how closely it resembles the death cap and the destroying angel.
features:
  cap: 4–10 cm, pale lemon or white, with flat cream to brownish patches; margin ungrooved.
  gills: White to faintly yellow, crowded and free.
  stem: 6–12 cm, whitish, with a hanging ring and an abrupt round bulb that has a gutter-like rim.
  sporePrint: White.
  flesh: White, unchanging. Distinct smell of raw potato.
habitat: Common on acid, sandy soil under beech, oak and conifers.
toxicity:
  effect: 'Mildly poisonous: it contains bufotenin and can upset the stomach. Treat any meal as possible death cap poisoning until an expert has ruled that out.'
  onset: Any stomach upset comes within a few hours; poisoning by its deadly look-alikes shows only after 6–24 hours.
lookAlikes:
  amanita-virosa: A white false death cap has patches on the cap, a rimmed bulb and a potato smell. The destroying angel has a bare, conical cap, a shaggy stem and a loose bag.
  agaricus-arvensis: The false death cap has white gills and spores, a rimmed bulb and a potato smell. The horse mushroom has gills that ripen brown, dark spores and an aniseed smell.
