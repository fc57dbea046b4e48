description: An East Asian wood-rotter with a brown cap flecked with white tufts. In Europe and North America it is found almost only on or near cultivated logs.
features:
  cap: 5–15 cm, convex, dry, tan to dark brown, with white scales near the edge and often pale cracks.
  gills: Crowded, white to cream, with finely ragged edges, spotted brown when old.
  stem: 3–7 cm, tough, pale brown and shaggy, without a lasting ring.
  sporePrint: White to pale buff.
  flesh: White and firm; smells faintly of leeks or radish.
habitat: On dead oak, chinquapin and related trees in East Asia; widely grown on logs elsewhere.
toxicity:
  effect: Lentinan can cause an intensely itchy rash in whip-like streaks, mostly after raw or undercooked specimens and occasionally after cooked ones.
  onset: Usually after 1–2 days, sometimes up to 5; the rash can last for weeks.
lookAlikes:
  galerina-marginata: The funeral bell has a bald amber cap, brownish gills, a thin ring and rust-brown spores, and can colonise shiitake logs. Shiitake has a white-flecked cap, white gills and white spores.
