description: A small, pointed grassland mushroom that contains the hallucinogen psilocybin. Possessing it is illegal in many countries, and deadly small brown species resemble it.
features:
  cap: 5–25 mm, narrowly conical with a nipple; olive-brown and sticky when moist, straw-coloured when dry.
  gills: Narrowly attached, grey-brown, then purple-black with a pale edge.
  stem: 4–10 cm, very thin, wavy and pliant, cream, without a ring.
  sporePrint: Dark purple-brown.
  flesh: Very thin and pale, sometimes bluish at the stem base. Musty smell.
habitat: In damp, unimproved pasture, on dead grass roots.
toxicity:
  effect: Psilocybin causes hallucinations, panic, nausea and a racing pulse, with a risk of accidents and psychosis. Children can develop fever and seizures.
  onset: Usually after 15 minutes to 1 hour, lasting 6 hours or more.
lookAlikes: {}
