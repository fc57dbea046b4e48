description: A small tan mushroom that draws dark green rings in turf, shrivels in drought and revives after rain. Deadly funnels and dapperlings grow in the same lawns.
features:
  cap: 2–5 cm, smooth, tan when moist and cream when dry, with a broad central bump.
  gills: Cream, thick and widely spaced, almost free; never running down the stem.
  stem: 3–7 cm, pale, slender and so tough that it twists without breaking. No ring.
  sporePrint: White.
  flesh: Whitish and pliant. Smells of bitter almond or cloves.
habitat: In rings and arcs in lawns, pasture, verges and dunes.
lookAlikes:
  inosperma-erubescens: The fairy ring champignon has a smooth cap, widely spaced cream gills and white spores. The deadly fibrecap has a fibrous, splitting cap, crowded gills and brown spores, and it stains red.
