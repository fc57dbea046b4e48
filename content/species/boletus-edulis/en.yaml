description: A stout bolete with a cap like a bread crust and a fine white net at the top of the stem. It comes in flushes, typically two to three weeks after soaking rain.
features:
  cap: 8–25 cm, domed, then cushion-shaped; hazel to chestnut brown with a whitish rim, greasy when wet.
  gills: Fine pores, white, then yellow and finally olive green; they do not bruise blue.
  stem: 8–20 cm, barrel- or club-shaped, whitish to pale brown, with a raised white net near the top; no ring.
  sporePrint: Olive brown.
  flesh: White and firm, unchanged when cut, with a reddish-brown line under the cap skin; faint mushroom smell.
habitat: On acid soil with spruce, beech, pine, birch or oak, often along mossy edges and rides where the fly agaric also grows.
lookAlikes:
  tylopilus-felleus: The cep has a fine white net on the stem and pores that age yellow to olive. The bitter bolete has a coarse dark brown net and pores that turn pink.
  rubroboletus-satanas: Satan's bolete has a chalky pale cap, orange to red pores, a red-flushed stem and flesh that turns blue. The cep has a brown cap, no red on pores or stem, and flesh that stays white.
  boletus-huronensis: The false king bolete has pale yellow flesh, pores that slowly bruise blue and little or no net on its stem. The cep has white, unchanging flesh and a distinct white net.
  rubroboletus-pulcherrimus: The red-pored bolete has dark red pores, a red net on the stem and flesh that quickly turns blue. The cep has white to olive pores, a white net and unchanging flesh.
  imleria-badia: The bay bolete has a streaked stem without a net, and its pores bruise blue-green. The cep has a white net and pores that do not turn blue.
