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
  agaricus-campestris: The false parasol is tall and scaly, with white, then greenish gills and green spores. The field mushroom is squat, with pink, then chocolate gills and brown spores.
