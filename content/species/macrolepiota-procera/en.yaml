description: A very tall mushroom that opens from a drumstick into a broad, scaly umbrella. It combines a snakeskin stem, a sliding double ring and flesh that does not redden; small mushrooms of similar shape can be deadly.
features:
  cap: 12–30 cm, cream with fixed brown scales around a smooth, dark, raised centre.
  gills: White to cream, soft and crowded, set off from the stem by a collar.
  stem: 15–40 cm, hollow, with brown snakeskin bands and a thick double ring that slides. Bulbous base without a bag.
  sporePrint: White to pale cream.
  flesh: White and soft, not reddening when cut; woody in the stem. Faint nutty smell.
habitat: In grassy clearings, open woods, wood edges and old pasture, on well-drained soil.
toxicity:
  effect: Raw or undercooked, it can cause nausea, vomiting and diarrhoea. The substance responsible is not known.
  onset: Usually within 4 hours. Symptoms after 6 hours or more may mean a deadly dapperling; call a poison centre in either case.
lookAlikes:
  chlorophyllum-molybdites: The parasol has a snakeskin stem and white spores. The false parasol has a smooth stem and green spores, although its gills stay white until it is mature.
  lepiota-brunneoincarnata: The parasol opens wider than 12 cm and has a thick ring that slides. The deadly dapperling rarely exceeds 7 cm, has wine-pink tints and only a fixed woolly band on its short stem.
  lepiota-subincarnata: The parasol is over 15 cm tall, with a snakeskin stem and a sliding ring. The fatal dapperling is a small, pinkish-brown mushroom with no more than a faint woolly ring zone.
  chlorophyllum-rhacodes: The parasol has a snakeskin stem and flesh that stays white. The shaggy parasol has a plain stem, shaggier scales and flesh that turns orange-red when cut.
  amanita-phalloides: The parasol has a dry, brown-scaled cap, a sliding ring and no bag. The death cap, which can be pale or brownish, has a smooth cap, a fixed hanging ring and a bag around its bulb.
