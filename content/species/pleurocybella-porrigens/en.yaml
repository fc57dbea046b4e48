description: 'Thin, pure white fans on mossy conifer logs. Older guides misjudge it: in 2004 it was linked to more than a dozen deaths in Japan.'
features:
  cap: 3–10 cm, ear- or fan-shaped with a wavy edge, pure white and almost translucent.
  gills: Narrow, crowded and white, converging on the point of attachment.
  stem: Absent, or a tiny stub at the side.
  sporePrint: White.
  flesh: Very thin, pliable and white; little smell.
habitat: In overlapping groups on well-rotted conifer wood in cool, wet upland and coastal forest.
toxicity:
  effect: Can cause fatal brain damage, above all in people with kidney disease. An unstable amino acid and two proteins are suspected.
  onset: 'From one day to about a month later: tremor, weakness and slurred speech, then seizures and coma.'
lookAlikes: {}
