description: An orange amanita with golden gills and stem that breaks out of a thick white egg. It is protected in Germany and several neighbouring countries, and Italy bans picking closed eggs, which look like those of the death cap.
features:
  cap: 6–18 cm, bright orange to orange-red, smooth, with a grooved margin; bare or with a few large white patches.
  gills: Golden yellow, crowded and free.
  stem: 8–15 cm, yellow, with a yellow hanging ring, standing in a wide white bag.
  sporePrint: White to faintly yellowish.
  flesh: White, yellow beneath the skin, unchanging. Faint smell.
habitat: In sunny, open oak and chestnut woods around the Mediterranean; further north only in the warmest districts.
lookAlikes:
  amanita-gemmata: Caesar's mushroom has golden gills and stem and a large, loose bag. The jewelled amanita has a paler yellow cap with white patches, white gills and a white stem with a rimmed bulb.
