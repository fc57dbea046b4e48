description: Pumpkin-orange clumps, often of dozens of caps, around oak stumps. It is among the commonest causes of mushroom poisoning in eastern North America.
features:
  cap: 5–20 cm, flat to shallowly funnelled, often with a small central point, bright orange.
  gills: Thin, crowded and unforked, orange, running down the stem; faintly luminous when fresh.
  stem: 5–20 cm, orange, tapering to a base shared with its neighbours; no ring.
  sporePrint: Cream to pale yellow.
  flesh: Pale orange throughout and fibrous; no apricot smell.
habitat: On stumps and buried roots of oak and other broadleaf trees, also in lawns; rare in Europe.
toxicity:
  effect: Illudins S and M cause severe vomiting, cramps and diarrhoea, whether it is raw or cooked.
  onset: From 30 minutes to 3 hours.
lookAlikes:
  pleurotus-ostreatus: The eastern jack-o'-lantern has orange gills and flesh and a long stem. The oyster mushroom has whitish gills, white flesh and at most a short side stem.
