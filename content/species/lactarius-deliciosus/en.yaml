description: An orange milkcap of pine woods that bleeds carrot-coloured milk. Wounds and old caps slowly take on green stains.
features:
  cap: 5–15 cm, with a sunken centre, salmon orange with darker concentric bands; the edge is smooth, never woolly.
  gills: Crowded, orange, slightly running down the stem; they bleed orange milk and bruise green.
  stem: 3–7 cm, soon hollow, pale orange with darker shallow pits.
  sporePrint: Cream to pale ochre.
  flesh: Brittle and pale, orange at the edges from the milk, greening after hours; fruity smell.
habitat: Only with pines, on sandy or chalky soil, often in young plantations and along grassy edges.
lookAlikes: {}
