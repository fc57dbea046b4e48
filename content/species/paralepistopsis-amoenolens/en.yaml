description: A scented, beige to russet funnel of southern mountains. It causes burning pain in the hands and feet that can last for months.
features:
  cap: 3–8 cm, beige to russet, often with darker spots; flat to shallowly sunken, margin long inrolled.
  gills: Cream to pale ochre, fairly crowded, running down the stem.
  stem: 3–6 cm, cream to ochre, ringless, with white felt binding needles at the base.
  sporePrint: White to pale cream.
  flesh: Cream and slightly elastic. Strong smell of jasmine or ripe pears.
habitat: In conifer litter on limestone in the Alps, the Apennines, Spain and Morocco.
toxicity:
  effect: Acromelic acid damages nerves, making the hands and feet red, swollen and agonisingly painful for weeks or months. Painkillers help little, and large amounts may endanger life.
  onset: After 1–7 days, usually with no stomach upset as a warning.
lookAlikes: {}
