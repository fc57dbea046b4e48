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
  macrolepiota-procera: The panther cap has loose white warts on a brown cap, and a white stem with a fixed ring. The parasol has fixed brown scales on a pale cap, and a snakeskin stem with a ring that slides.
