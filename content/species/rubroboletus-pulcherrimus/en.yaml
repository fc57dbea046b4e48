description: A large western North American bolete with dark red pores and a red-netted stem. It is one of very few boletes linked to a death.
features:
  cap: 9–25 cm, convex, olive brown to reddish brown, redder at the edge, finely felty.
  gills: Dark red to red-brown pores over yellow tubes, bruising blue-black at once.
  stem: 7–16 cm, club-shaped, pale red-brown under a dark red net.
  sporePrint: Olive brown.
  flesh: Yellow and firm, quickly turning blue; little smell.
habitat: Mixed and conifer forest with fir, Douglas fir and tanoak, from British Columbia to California and New Mexico.
toxicity:
  effect: Causes severe vomiting, diarrhoea and fever. In 1994 one person died of damage to the bowel; the toxin is not established.
  onset: Usually within 1–3 hours.
lookAlikes: {}
