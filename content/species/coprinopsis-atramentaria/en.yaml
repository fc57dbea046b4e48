description: A grey, clustered inkcap that dissolves into black liquid within days. It blocks the breakdown of alcohol, even of a drink taken days later.
features:
  cap: 3–7 cm, grey to grey-brown, oval then bell-shaped, pleated, with tiny scales at the centre only.
  gills: Very crowded and free; whitish, then grey and black, dissolving into ink.
  stem: 6–15 cm, white and hollow, with a ridge near the base but no true ring.
  sporePrint: Black.
  flesh: Thin, whitish to grey. Little smell.
habitat: In tufts from buried wood and stumps in gardens, verges and broadleaf woods.
toxicity:
  effect: With alcohol, coprine causes flushing, a racing heart, vomiting and sometimes collapse. It is especially dangerous for people with heart disease.
  onset: Minutes to a few hours after alcohol, for up to 5 days after the meal. Alcohol drunk beforehand can also trigger it.
lookAlikes:
  coprinus-comatus: The common inkcap has a grey, pleated, nearly smooth cap and grows in tight tufts. The shaggy inkcap has a tall white cylinder of upturned scales and a loose ring.
