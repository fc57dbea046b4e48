description: The cep of warm oak country, with a velvety cap as dark as bitter chocolate. It is common around the Mediterranean, but rare and often protected north of the Alps.
features:
  cap: 8–25 cm, dry and velvety, blackish brown, marbled with bronze or ochre patches.
  gills: Very fine pores that stay white for a long time, then turn greenish yellow; no blue bruising.
  stem: 6–15 cm, swollen, tan to brown, with a fine, close net near the top.
  sporePrint: Olive brown.
  flesh: Very firm, white right up to the cap skin, unchanging; mushroom smell.
habitat: Sunny, open woods of oak, cork oak and sweet chestnut, and Mediterranean scrub.
lookAlikes:
  rubroboletus-satanas: Satan's bolete has a chalky pale cap, red pores and flesh that turns blue. The dark cep has a blackish-brown cap, white to yellow pores and unchanging flesh.
  tylopilus-felleus: The bitter bolete has a paler cap, pores that turn pink and a coarse dark net. The dark cep has pores that turn yellow and a fine, close net.
