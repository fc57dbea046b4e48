description: A small, blood-red waxcap that marks old, unfertilised grassland. It is declining with its habitat and is protected in Germany.
features:
  cap: 2–6 cm, scarlet to blood red, bell-shaped to domed, moist but not slimy.
  gills: Thick, waxy and broadly attached, red with a yellow edge.
  stem: 3–7 cm, red, yellower at the base, smooth, hollow and often flattened.
  sporePrint: White.
  flesh: Red to orange and watery. Does not blacken, unlike the poisonous blackening waxcap.
habitat: In short, mossy pasture and old churchyards; in North America mostly in woods.
lookAlikes:
  russula-emetica: The scarlet waxcap is red or orange throughout, with waxy gills. The sickener is red only on the cap, with white gills and a white, chalky stem.
