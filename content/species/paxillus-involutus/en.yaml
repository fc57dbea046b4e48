description: 'A very common brown mushroom with a rolled rim and gills that bruise dark. Older books misjudge it: it can kill someone who has eaten it for years without symptoms.'
features:
  cap: 5–15 cm, ochre to olive brown, sunken in the centre, sticky when wet; the felty edge stays rolled under.
  gills: Crowded, ochre, running down the stem; they bruise red-brown and slide off the cap easily.
  stem: 3–8 cm, solid, coloured like the cap, darkening when handled; no ring.
  sporePrint: Ochre brown to rust brown.
  flesh: Soft and yellowish, browning when cut, without milk; sourish smell.
habitat: With birch, conifers and many other trees on acid soil, in woods, parks and gardens.
toxicity:
  effect: An antigen can make the immune system destroy red blood cells, leading to shock, kidney failure and death, usually after repeated meals. Cooking does not prevent this. Raw, it also causes severe stomach upset.
  onset: From 30 minutes to 9 hours or more, with vomiting, back pain and dark urine.
lookAlikes:
  paralepista-flaccida: The brown rollrim is thick-fleshed, with a felty rolled edge, gills that bruise dark and brown spores. The tawny funnel is thin and smooth, with pale gills that do not bruise and whitish spores.
