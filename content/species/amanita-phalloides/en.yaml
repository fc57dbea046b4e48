description: The cause of most fatal mushroom poisonings worldwide. Its marks are white gills, a hanging ring and a bag around the stem base, which often lies hidden in the soil.
features:
  cap: 5–15 cm, olive to yellow-green or bronze with fine radial streaks, sometimes pure white. Usually bare, with an ungrooved margin. Starts inside a white egg.
  gills: White at every age, crowded and free of the stem.
  stem: 7–15 cm, whitish with faint olive zigzag bands. Skirt-like ring that can fall off; bulb in a loose white bag (volva).
  sporePrint: White.
  flesh: White, unchanging. Smells faintly of honey, sickly sweet when old.
habitat: With oak, beech and other broadleaf trees in woods, parks and gardens, less often with conifers. Introduced to North America and the southern hemisphere; in California it fruits through the winter.
toxicity:
  effect: Amatoxins destroy the liver and damage the kidneys. Half a cap can kill an adult, and cooking, drying or freezing does not remove the poison.
  onset: Violent vomiting and diarrhoea usually after 6–24 hours. A false recovery follows, then liver failure from the second to the fourth day. Call emergency services without waiting for symptoms.
lookAlikes:
  agaricus-campestris: The death cap keeps white gills, drops white spores and stands in a bag; it can be white and grow on lawns near trees. The field mushroom has pink, then chocolate gills, brown spores and no bag.
