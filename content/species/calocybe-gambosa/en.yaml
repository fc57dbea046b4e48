description: A stout, cream-white spring mushroom with a powerful smell of damp flour. The deadly fibrecap appears in the same weeks and the same places.
features:
  cap: 5–12 cm, white to cream or pale ochre, thick, smooth and matt, with an inrolled margin.
  gills: White to cream, narrow, very crowded and notched at the stem.
  stem: 3–8 cm, white, thick and solid, without ring or bag.
  sporePrint: White.
  flesh: White and firm, never reddening. Strong smell of flour or cucumber.
habitat: In rings in open broadleaf woods, hedges, parks and old pasture, especially on lime-rich soil.
lookAlikes:
  inosperma-erubescens: St George's mushroom has a smooth, rounded cap, white spores and a floury smell, and never reddens. The deadly fibrecap has a conical, fibrous cap and brown spores and slowly stains brick red; young ones are still white.
  entoloma-sinuatum: Both smell of flour. St George's mushroom has very crowded white gills and white spores; the livid pinkgill has wider-spaced yellowish gills that turn salmon, has pink spores and usually comes later in the year.
  amanita-verna: St George's mushroom has notched gills, a bare stem and a floury smell. The fool's mushroom, also white and out in spring, has free gills, a ring and a bag at the base.
  clitocybe-rivulosa: Both form rings in grass. St George's mushroom is thick-fleshed, with notched gills; the fool's funnel is small and thin, with a frosted cap and gills that run slightly down the stem.
