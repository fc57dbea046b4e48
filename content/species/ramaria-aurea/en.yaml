description: A dense, golden-yellow coral on a short whitish trunk. It is rare, and often cannot be told from poisonous corals without a microscope.
features:
  cap: A clump 8–15 cm across, of crowded golden to orange-yellow branches with short, forked yellow tips.
  gills: None; spores form on the smooth branches.
  stem: A fleshy trunk 2–5 cm thick, white below and yellow above.
  sporePrint: Ochre.
  flesh: White and watery-marbled, unchanging; faint smell.
habitat: On the ground under beech, mainly in upland woods mixed with fir and spruce.
toxicity:
  effect: Yellow corals can have a laxative effect, especially when old.
  onset: Within a few hours.
lookAlikes:
  ramaria-formosa: The salmon coral has salmon-pink branches with lemon tips, while the golden coral is yellow throughout. Both fade to ochre and then cannot be separated in the field.
