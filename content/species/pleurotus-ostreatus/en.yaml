description: Grey, shell-shaped caps that overlap in tiers on broadleaf trunks. Cold weather starts it off, and it keeps growing through mild spells in winter.
features:
  cap: 5–20 cm, shell- or fan-shaped, smooth, slate blue to grey-brown.
  gills: White to cream, crowded, running far down the stem.
  stem: 1–4 cm, at the side or nearly absent, white and woolly at the base; no ring.
  sporePrint: White to pale lilac grey.
  flesh: Thick, white and elastic, unchanging; mild mushroom smell.
habitat: On dead or weakened beech, poplar, willow and other broadleaf trees, rarely on conifers.
lookAlikes:
  pleurocybella-porrigens: Angel's wings are pure white, very thin and stemless, and grow on rotten conifer wood. The oyster mushroom is grey to brown and thick-fleshed, and grows mainly on broadleaf trees.
  omphalotus-olearius: The jack-o'-lantern has orange gills, orange flesh and a long stem. The oyster mushroom has whitish gills, white flesh and at most a short side stem.
  omphalotus-olivascens: The western jack-o'-lantern has olive-orange gills and flesh and yellowish spores. The oyster mushroom has whitish gills, white flesh and white to lilac spores. Both fruit on Californian oaks in winter.
