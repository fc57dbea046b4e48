description: A delicate, lemon-yellow tropical mushroom that travels in potting compost. It turns up beside houseplants, within reach of small children and pets.
features:
  cap: 2–6 cm, bright yellow, oval then bell-shaped, with powdery scales and a pleated margin.
  gills: Pale yellow, thin and free.
  stem: 3–9 cm, yellow and powdery, swollen below, with a small, fragile ring.
  sporePrint: White.
  flesh: Very thin, pale yellow. Little smell.
habitat: In flowerpots and greenhouses all year; outdoors on mulch and lawns in warm climates.
toxicity:
  effect: Can cause stomach pain, vomiting and diarrhoea. The toxin has not been identified.
  onset: Poorly documented; stomach symptoms are to be expected within a few hours.
lookAlikes:
  lepiota-subincarnata: The plantpot dapperling is yellow and powdery, with a pleated margin, but pales with age. The fatal dapperling, which also grows in beds and planters, has pink-brown scales and an unpleated margin.
