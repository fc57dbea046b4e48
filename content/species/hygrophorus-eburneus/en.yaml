description: A pure white woodwax so slimy in wet weather that it is hard to hold. Several deadly white mushrooms grow in the same woods.
features:
  cap: 3–8 cm, white to ivory, very slimy; domed, then flat.
  gills: White, thick, waxy and widely spaced, running down the stem.
  stem: 4–12 cm, white and slimy, dry and granular at the top, tapering downwards. No ring or bag.
  sporePrint: White.
  flesh: White, unchanging. Faint smell of mandarin peel.
habitat: In troops under beech on lime-rich soil; in North America also with oak.
lookAlikes:
  inocybe-geophylla: The ivory woodwax is slimy, with white gills running down the stem and white spores. The white fibrecap is dry and silky, with a pointed cap, gills that turn clay brown and brown spores.
