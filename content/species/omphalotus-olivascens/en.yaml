description: The Californian jack-o'-lantern, dull orange with an olive cast. It fruits under the same oaks and in the same wet months as the local chanterelles.
features:
  cap: 5–20 cm, flat to funnelled and wavy, dull orange to orange-brown with olive tones.
  gills: Blade-like, olive yellow to orange, running down the stem; faintly luminous when fresh.
  stem: 4–15 cm, often off-centre, tapering, olive yellow; no ring.
  sporePrint: Cream to pale yellow.
  flesh: Dull orange to olive, never white; mild smell.
habitat: In clumps on stumps, trunk bases and buried roots of oak and eucalyptus in California and Mexico.
toxicity:
  effect: Illudins cause severe cramps, vomiting and diarrhoea that can lead to dehydration.
  onset: From 30 minutes to 3 hours.
lookAlikes: {}
