description: A large, wine-red mushroom of woodchip, with slate-violet gills and a ring like a cogwheel. It is grown in gardens and often escapes to mulched beds.
features:
  cap: 5–20 cm, wine red to red-brown, fading to straw; smooth and thick-fleshed.
  gills: Attached and crowded, pale grey, then violet-grey to purple-black.
  stem: 7–18 cm, white, with a thick ring grooved above and toothed below; white cords at the base.
  sporePrint: Dark purple-brown to purple-black.
  flesh: White and firm, unchanging. Earthy smell, a little like raw potato.
habitat: In groups on woodchip, straw and crop remains in gardens, parks and fields.
toxicity:
  effect: Raw or undercooked, it causes vomiting and diarrhoea; the irritant is unknown. Some people also react when it is cooked, especially after repeated meals.
  onset: Usually within 4 hours.
lookAlikes:
  amanita-pantherina: The wine cap has attached, violet-grey gills, dark spores and cords at the stem base. The panther cap has free white gills, white spores and a collared bulb.
  cortinarius-orellanus: The wine cap has a white stem with a thick ring, violet-grey gills and purple-black spores. The fool's webcap has a yellowish, ringless stem and rusty gills and spores.
  galerina-marginata: The wine cap is stout, with a white stem, violet-grey gills and purple-black spores. The funeral bell, which can come up in the same woodchip bed, is small and thin-stemmed, with ochre gills and rusty spores.
