description: A slender brown bolete whose white stem is flecked with black, like the birches it lives with. The cap soon becomes soft and spongy.
features:
  cap: 5–15 cm, convex, grey-brown to reddish brown, smooth and slightly tacky when wet.
  gills: Off-white pores that turn grey-brown and bulge downwards with age.
  stem: 8–18 cm, narrowing upwards, whitish with small grey-black scales.
  sporePrint: Olive brown.
  flesh: White, unchanged or faintly pink when cut, fibrous in the stem; faint smell.
habitat: Only with birch, in woods, heaths, parks and gardens.
toxicity:
  effect: Causes nausea and vomiting when raw or undercooked. Soft old caps spoil quickly and can cause food poisoning.
  onset: Usually within 4 hours.
lookAlikes:
  tylopilus-felleus: The bitter bolete has a connected brown net on its stem and pinkish pores. The brown birch bolete has separate blackish scales and greyish pores.
