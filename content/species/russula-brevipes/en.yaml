description: A big, dirty white brittlegill that heaves up mounds of needles and soil. It is a main host of the parasite that forms orange lobster mushrooms.
features:
  cap: 7–25 cm, white with brownish stains, dry, sunken in the centre and usually covered with debris.
  gills: White to cream, sometimes tinged blue-green, crowded, running slightly down the stem. No milk.
  stem: 3–8 cm, thick and white, snapping like chalk. No ring or bag.
  sporePrint: White to pale cream.
  flesh: White, hard and brittle, neither reddening nor blackening. Faint smell.
habitat: Half buried in conifer and mixed forest across North America, most abundant in the west.
lookAlikes:
  russula-subnigricans: The short-stemmed brittlegill has crowded gills and flesh that stays white. The rank russula has a greyer cap, thick, widely spaced gills and flesh that slowly turns red.
  tricholoma-murrillianum: The short-stemmed brittlegill has no ring, snaps like chalk and has little smell. The western matsutake has a sheathing ring, stringy flesh and a cinnamon smell.
