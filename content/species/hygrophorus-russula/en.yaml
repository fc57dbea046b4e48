description: A compact woodwax mottled pink and wine red, with the build of a brittlegill. It is frequent under Mediterranean oaks and rare further north.
features:
  cap: 5–15 cm, pale pink streaked and blotched with wine red, sticky only when wet.
  gills: Whitish, soon spotted wine red; waxy, fairly crowded, broadly attached.
  stem: 4–8 cm, stout and dry, white with reddish blotches, without a ring.
  sporePrint: White.
  flesh: White to pinkish, firm and fibrous. Little smell.
habitat: In arcs and groups under oak and beech, often on limestone and half hidden by leaves.
lookAlikes:
  russula-emetica: The pinkmottle woodwax has a mottled cap, red-spotted gills and a fibrous stem. The sickener has an evenly scarlet cap, unspotted white gills and a stem that snaps like chalk.
  entoloma-sinuatum: The pinkmottle woodwax has wine-red blotches, white spores and little smell. The livid pinkgill has no red blotches, evenly salmon gills when mature, pink spores and a floury smell.
