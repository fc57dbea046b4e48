description: A large dapperling with dark, pointed warts and a harsh, rubbery smell. Its size leads people to take it for a parasol.
features:
  cap: 6–15 cm, bell-shaped, then flat; tan, with dark brown pyramidal warts that rub off.
  gills: White, very crowded, free and often forked.
  stem: 5–11 cm, pale, with a large, cottony hanging ring that does not slide and a few brown scales below it.
  sporePrint: White.
  flesh: White, unchanging. Unpleasant smell of rubber.
habitat: Beside paths in broadleaf woods on rich soil, and on bark mulch in parks and gardens.
toxicity:
  effect: Blocks the breakdown of alcohol, causing flushing, a racing heart, headache and breathlessness. It can also upset the stomach on its own.
  onset: Within minutes of drinking alcohol, even days after the meal; stomach upset within a few hours.
lookAlikes:
  macrolepiota-procera: The freckled dapperling has pointed warts, a short stem with a fixed, hanging ring and a rubbery smell. The parasol has flat scales and a tall snakeskin stem with a ring that slides.
  amanita-rubescens: The freckled dapperling has dark, pointed warts, a cottony ring and flesh that stays white. The blusher has flat, pale patches, a grooved ring and flesh that reddens.
