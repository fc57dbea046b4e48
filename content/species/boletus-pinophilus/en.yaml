description: A heavy cep with a wrinkled cap the colour of mahogany. It often fruits twice, in early summer and again in autumn.
features:
  cap: 8–25 cm, bumpy, deep red-brown to wine brown, with a whitish bloom when young.
  gills: Fine pores, white, then yellow and olive, often with a rusty tinge; no blue bruising.
  stem: 7–15 cm, very fat, flushed red-brown, with a fine net that is white at the top.
  sporePrint: Olive brown.
  flesh: White and unchanging, wine red just under the cap skin; faint resinous smell.
habitat: Poor, sandy pine forest with lichen and bilberry; in mountains also with fir and beech.
lookAlikes:
  tylopilus-felleus: The bitter bolete has a honey-brown cap, pink pores and a coarse dark net. The pine bolete has a red-brown cap, white to olive pores and a fine pale net.
  rubroboletus-satanas: Satan's bolete has a whitish cap, red pores, a carmine stem and flesh that turns blue. The pine bolete has a red-brown cap, pale pores and unchanging flesh.
  boletus-edulis: The pine bolete has a wine-brown cap and a reddish-brown stem. The cep has a hazel cap with a whitish rim and a paler stem.
