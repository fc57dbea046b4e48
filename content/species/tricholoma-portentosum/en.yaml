description: A sooty grey knight with a yellow flush on stem and gills, appearing around the first frosts. Several poisonous grey knights are very similar.
features:
  cap: 5–12 cm, grey with fine black radial streaks, smooth and greasy, never scaly.
  gills: White, later tinged yellow or grey, notched.
  stem: 5–12 cm, white flushed lemon yellow, without ring, bulb or bag.
  sporePrint: White.
  flesh: White, greyish under the cap skin. Floury smell.
habitat: In groups under pine and spruce on sandy, acid soil, often hidden in moss.
lookAlikes: {}
