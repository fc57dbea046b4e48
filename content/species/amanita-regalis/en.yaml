description: A liver-brown relative of the fly agaric with the same poisons. It is common in the Nordic countries, where people have been poisoned after taking it for a parasol.
features:
  cap: 8–20 cm, yellow-brown to dark umber, with yellowish warts that wash off; margin grooved with age.
  gills: White to cream, crowded and free.
  stem: 10–20 cm, whitish to yellowish, with a hanging ring and a bulb circled by rows of warts.
  sporePrint: White.
  flesh: Whitish, golden yellow just under the cap skin, never reddening. Little smell.
habitat: On acid soil in the spruce forests of northern Europe, central European uplands and Alaska.
toxicity:
  effect: Ibotenic acid and muscimol cause vomiting, confusion, hallucinations and loss of consciousness.
  onset: Usually after 30 minutes to 4 hours.
lookAlikes:
  amanita-rubescens: The royal fly agaric is golden yellow under the cap skin and never reddens. The blusher is white to pink under the cap skin and turns wine-pink where damaged.
  macrolepiota-procera: The royal fly agaric has loose, pale warts on a brown cap and a fixed ring. The parasol has fixed brown scales on a pale cap, and a snakeskin stem with a ring that slides.
  amanita-pantherina: The royal fly agaric has yellowish warts, yellow under the cap skin and a warty bulb. The panther cap has white warts, white flesh and a collared bulb. Both are poisonous.
