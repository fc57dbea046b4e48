description: A straw-yellow mushroom bristling with brown scales, in large tufts at the foot of trees. It is the commonest stray in collections of honey fungus.
features:
  cap: 4–12 cm, dry, straw yellow, covered to the edge in upturned rusty scales.
  gills: Crowded and attached; pale yellow, then olive and rusty brown.
  stem: 6–15 cm, smooth above a torn ring and as scaly as the cap below it.
  sporePrint: Rust brown.
  flesh: Pale yellow and firm. Smells of radish or garlic.
habitat: At the base of living beech, ash, apple and aspen and on their stumps, also on spruce.
toxicity:
  effect: An unidentified irritant causes vomiting and diarrhoea that can be severe. Poisoning is reported more often with alcohol, but also without.
  onset: From about 1 hour to 10 hours.
lookAlikes:
  armillaria-mellea: The shaggy scalycap has coarse, fixed scales on cap and stem, and brown spores. Honey fungus has only tiny scales that rub off the cap centre, and white spores.
  kuehneromyces-mutabilis: Both have a scaly stem and brown spores. The shaggy scalycap also has a dry, scaly cap; the sheathed woodtuft's cap is bald and two-toned.
