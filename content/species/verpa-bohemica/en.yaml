description: A wrinkled brown thimble perched on a long, fragile stem. It appears just before the true morels, in the same riverside woods.
features:
  cap: 2–5 cm tall, bell-shaped, yellow-brown, attached only at the very top of the stem.
  gills: None; spores form on the lengthwise wrinkles of the cap.
  stem: 6–15 cm, cream, with faint granular bands; stuffed with cottony fibres, hollow only when old.
  sporePrint: Yellow.
  flesh: Thin, waxy and very fragile; faint smell.
habitat: Damp, rich soil along rivers, under poplar, aspen, ash and hawthorn.
toxicity:
  effect: Can cause vomiting, diarrhoea and loss of muscle coordination, even when cooked. Sources disagree on how often, and the toxin is unknown.
  onset: Usually after 2–6 hours; unsteadiness can come after 12 hours or more.
lookAlikes: {}
