description: A slim, fragile amanita with a comb-like cap margin and no ring. Deadly amanitas that have lost their ring can look much the same.
features:
  cap: 4–9 cm, orange-brown with a darker central bump, usually bare; margin deeply grooved.
  gills: White to cream, crowded and free.
  stem: 7–14 cm, whitish to pale tawny, hollow, without ring or bulb, in a tall bag with rusty stains.
  sporePrint: White.
  flesh: White, thin and soft, unchanging. No distinct smell.
habitat: On acid, often peaty soil, especially with birch and pine.
toxicity:
  effect: 'Poisonous raw or undercooked: heat-sensitive haemolysins irritate the gut and can damage red blood cells.'
  onset: Nausea and vomiting usually within 4 hours. A later start may mean a deadly amanita. An early start does not rule that out, so always call a poison centre.
lookAlikes: {}
