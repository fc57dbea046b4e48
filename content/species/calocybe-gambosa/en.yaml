description: A stout, cream-white spring mushroom with a powerful smell of damp flour. The deadly fibrecap appears in the same weeks and the same places.
features:
  cap: 5–12 cm, white to cream or pale ochre, thick, smooth and matt, with an inrolled margin.
  gills: White to cream, narrow, very crowded and notched at the stem.
  stem: 3–8 cm, white, thick and solid, without ring or bag.
  sporePrint: White.
  flesh: White and firm, never reddening. Strong smell of flour or cucumber.
habitat: In rings in open broadleaf woods, hedges, parks and old pasture, especially on lime-rich soil.
lookAlikes: {}
