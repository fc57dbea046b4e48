description: Grey, shell-shaped caps that overlap in tiers on broadleaf trunks. Cold weather starts it off, and it keeps growing through mild spells in winter.
features:
  cap: 5–20 cm, shell- or fan-shaped, smooth, slate blue to grey-brown.
  gills: White to cream, crowded, running far down the stem.
  stem: 1–4 cm, at the side or nearly absent, white and woolly at the base; no ring.
  sporePrint: White to pale lilac grey.
  flesh: Thick, white and elastic, unchanging; mild mushroom smell.
habitat: On dead or weakened beech, poplar, willow and other broadleaf trees, rarely on conifers.
lookAlikes: {}
