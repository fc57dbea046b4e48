description: A pale, crust-coloured mushroom that smells of radish. In damp weather its young gills weep droplets that dry as brown spots.
features:
  cap: 4–10 cm, cream to buff with a darker centre, greasy when wet; margin long inrolled.
  gills: Notched and crowded, pale clay then brown, beaded or spotted along the edge.
  stem: 4–8 cm, whitish, mealy at the top, without ring or veil.
  sporePrint: Dull clay brown.
  flesh: White and firm. Strong smell of radish.
habitat: In groups and rings with many kinds of tree in woods, parks and gardens.
toxicity:
  effect: Causes vomiting, colic and diarrhoea. The toxins are not fully known.
  onset: Usually after 30 minutes to 4 hours.
lookAlikes:
  calocybe-gambosa: Poison pie has a greasy cap, clay-brown gills and spores and a radish smell. St George's mushroom has a dry cap, white gills and spores and a floury smell.
  lepista-nuda: Poison pie has clay-brown gills, brown spores and a radish smell. A faded wood blewit has traces of lilac, pale pinkish spores and a perfumed smell.
