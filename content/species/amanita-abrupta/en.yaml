description: A white amanita with pointed warts and a slender stem that widens suddenly into a large bulb. It has no bag, so a missing bag does not rule out a dangerous amanita.
features:
  cap: 4–10 cm, white and dry, with small conical warts that wash off.
  gills: White, later ivory, crowded and free.
  stem: 7–12 cm, white, with a lasting skirt and a round, flat-topped bulb.
  sporePrint: White.
  flesh: White and soft, unchanging. Faint smell.
habitat: On soil in conifer, broadleaf and mixed woods of eastern North America.
toxicity:
  effect: Its toxicity is poorly known. A Japanese mushroom long given the same name damages the liver and has been blamed for deaths, so it is treated as deadly.
  onset: Not established; related amanitas cause vomiting within a day and organ damage days later. Call emergency services without waiting for symptoms.
lookAlikes:
  lycoperdon-perlatum: A button of the American abrupt-bulbed amanita is white and spiny, but a lengthwise cut shows a cap, gills and stem. The young common puffball is uniform inside.
  agaricus-arvensis: The American abrupt-bulbed amanita has white spores, a large bulb and usually warts on the cap. The horse mushroom has dark brown spores, a smooth cap and an aniseed smell.
