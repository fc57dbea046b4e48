description: A coppery mushroom shaped like a thick nail, with dark gills running down the stem. It lives off the mycelium of slippery pine boletes and usually stands near them.
features:
  cap: 4–10 cm, conical to convex with a small point, copper to grey-brown, sticky when wet.
  gills: Thick, widely spaced, running well down the stem; olive ochre, later purplish black.
  stem: 5–12 cm, copper orange with a fleeting fibrous ring zone, tapering to a yellow base.
  sporePrint: Olive black.
  flesh: Salmon orange, chrome yellow in the stem base; little smell.
habitat: Under pines, often on chalky soil together with the weeping bolete.
lookAlikes:
  cortinarius-rubellus: The deadly webcap has a dry cap, rusty gills that stop at the stem and rust-brown spores. The copper spike has a sticky cap, greying gills that run down the stem and blackish spores. From above they can look identical.
  cortinarius-orellanus: The fool's webcap has a dry, felty cap, rusty gills that stop at the stem and rust-brown spores. The copper spike has a smooth cap, gills that run down the stem and blackish spores.
