description: The commonest small dapperling, with a red-brown eye on a white cap and a harsh, rubbery smell. Deadly relatives can be ruled out only with a microscope.
features:
  cap: 2–5 cm, white, with rings of red-brown scales around a smooth centre.
  gills: White, crowded and free.
  stem: 3–6 cm, smooth, white flushed pinkish brown below, with a small, fleeting ring.
  sporePrint: White.
  flesh: Thin and white. Pungent smell of rubber or coal gas.
habitat: In groups in gardens, shady lawns and along woodland paths.
toxicity:
  effect: Can cause vomiting and diarrhoea; the toxin is unknown. Treat any meal of small dapperlings as possible amatoxin poisoning.
  onset: Stomach symptoms within a few hours; poisoning by its deadly relatives shows only after 6–24 hours.
lookAlikes:
  lepiota-brunneoincarnata: The stinking dapperling has a smooth stem with a small ring and smells of rubber. The deadly dapperling has dark scaly belts on the stem, wine-pink tints and a faint fruity smell.
  macrolepiota-procera: The stinking dapperling is small, with a thin, smooth stem and a fleeting ring. The parasol opens wider than 12 cm and has a snakeskin stem with a thick sliding ring.
