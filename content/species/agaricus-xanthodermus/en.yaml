description: A poisonous relative of the field mushroom and one of the commonest causes of mushroom poisoning. The very base of its stem turns chrome yellow as soon as it is cut.
features:
  cap: 5–15 cm, chalk white to greyish, often flat-topped when young. Bright yellow where rubbed, fading to brown.
  gills: Free and crowded; pale, then pink, finally chocolate brown.
  stem: 6–15 cm, white and smooth, with a large, thick-edged ring and a small bulb. No bag.
  sporePrint: Chocolate brown.
  flesh: White, chrome yellow in the stem base. Smells of ink or carbolic, sometimes only faintly.
habitat: In groups and rings in gardens, parks, hedgerows, grassland and open woods.
toxicity:
  effect: Phenol and related compounds cause cramps, vomiting, diarrhoea and sweating, whether it is cooked or not.
  onset: Usually after 15 minutes to 4 hours.
lookAlikes: {}
