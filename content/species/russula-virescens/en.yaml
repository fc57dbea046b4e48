description: A hard, summer brittlegill whose matt verdigris cap cracks into a mosaic. People looking for it have died after picking the death cap, which shares its woods.
features:
  cap: 5–15 cm, dry, grey-green to verdigris, broken into small angular patches on a pale ground.
  gills: White to cream, crowded and brittle, narrowly attached.
  stem: 4–9 cm, white and stout, snapping like chalk. No ring, bulb or bag.
  sporePrint: White to pale yellowish cream.
  flesh: White, very firm and crumbly, browning slightly. Faint smell, cheesy when old.
habitat: In light, grassy oak, beech and chestnut woods, mostly on acid soil.
lookAlikes:
  russula-cyanoxantha: The greencracked brittlegill has a dry, cracked cap and brittle gills. A green charcoal burner has a smooth, greasy cap and flexible gills.
