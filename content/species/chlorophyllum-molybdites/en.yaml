description: A large white lawn mushroom whose spores ripen green. It causes more poisonings in North America than any other species.
features:
  cap: 8–30 cm, white, round then flat, with buff-brown scales gathered at the centre.
  gills: Free and crowded; white for a long time, grey-green only when mature.
  stem: 8–25 cm, smooth, white to brownish, with a thick double ring that may slide. No snakeskin pattern.
  sporePrint: Dull green.
  flesh: White, sometimes turning reddish brown in the stem. Little smell.
habitat: In rings on lawns, playing fields and pasture in warm climates, after rain or watering.
toxicity:
  effect: A toxic protein, molybdophyllysin, is thought to cause the violent vomiting and sometimes bloody diarrhoea. Fluid loss can lead to shock, above all in children.
  onset: Usually after 30 minutes to 3 hours.
lookAlikes:
  chlorophyllum-rhacodes: The false parasol drops green spores, the shaggy parasol white ones. Both have plain stems and can redden, so young specimens cannot be separated reliably.
  agaricus-campestris: The false parasol is tall and scaly, with white, then greenish gills and green spores. The field mushroom is squat, with pink, then chocolate gills and brown spores.
  coprinus-comatus: A young false parasol has a round cap that opens flat and never dissolves. The shaggy inkcap has a tall, cylindrical cap whose gills turn pink, then melt into black ink.
  agaricus-arvensis: The false parasol has brownish cap scales and gills that ripen grey-green. The horse mushroom has a nearly smooth cap, an aniseed smell and gills that ripen dark brown.
