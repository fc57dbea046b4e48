description: A thickset, grey-black woodwax that develops under moss and litter as the snow melts. It is rare in much of its range and protected in Germany and some other countries.
features:
  cap: 4–12 cm, white while buried, then blotched slate grey to black; irregular and hardly slimy.
  gills: Thick, waxy and widely spaced, white then grey, running slightly down the stem.
  stem: 3–8 cm, stout and often bent, white turning silvery grey, without a ring.
  sporePrint: White.
  flesh: White, greyish under the cap skin, unchanging. Faint smell.
habitat: In half-buried clusters in upland woods of fir, spruce, pine and beech; in the south also with oak and chestnut.
lookAlikes:
  tricholoma-pardinum: The March woodwax fruits in early spring and has a smooth cap and thick, widely spaced gills. The tiger knight comes in late summer and autumn, with grey scales, notched gills and a floury smell.
