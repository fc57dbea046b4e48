description: A brown amanita with pure white warts and a rimmed bulb, more poisonous than the fly agaric. Close relatives in western North America have long gone by the same name and are just as dangerous.
features:
  cap: 5–12 cm, ochre to dark brown, with small white warts that wash off. The margin is usually grooved, but not in young or mountain forms.
  gills: White, crowded and free, without reddish spots.
  stem: 6–12 cm, white, with a smooth, ungrooved ring. The bulb has a rolled collar, often with one or two belts above it.
  sporePrint: White.
  flesh: White and staying white, even in maggot holes. Faint smell of radish.
habitat: In broadleaf and conifer woods, especially on dry, sandy soil with oak or pine.
toxicity:
  effect: High levels of ibotenic acid and muscimol cause delirium, seizures and coma. Breathing can fail, and some poisonings end in death.
  onset: Usually after 30 minutes to 3 hours, starting with dizziness and a state like drunkenness.
lookAlikes:
  amanita-rubescens: The panther cap has pure white warts, a smooth ring, a collared bulb and flesh that stays white. The blusher has greyish or pinkish patches, a grooved ring, no collar and flesh that reddens where damaged.
  macrolepiota-procera: The panther cap has loose white warts on a brown cap, and a white stem with a fixed ring. The parasol has fixed brown scales on a pale cap, and a snakeskin stem with a ring that slides.
  amanita-fulva: Both have a grooved cap margin, and the panther cap can lose its warts and ring. Its stem ends in a collared bulb, whereas the tawny grisette has no bulb and stands in a loose, rust-stained bag.
  amanita-gemmata: The panther cap is brown and usually keeps its ring; the jewelled amanita is pale yellow and soon loses it. Intermediate forms occur, and both hold the same nerve poisons.
