description: A pine bolete with a thickly slimy chocolate-brown cap. A white veil covers the young pores and is left as a ring that darkens to purple-brown.
features:
  cap: 5–12 cm, chestnut to chocolate brown, slimy when wet and glossy when dry.
  gills: Fine lemon-yellow pores that age olive yellow; no blue bruising.
  stem: 4–8 cm, pale yellow and dotted above a large ring with a violet underside.
  sporePrint: Ochre brown.
  flesh: Soft, white to pale yellow, unchanging; faint fruity smell.
habitat: With pines on poor soil, especially in young stands and beside sandy tracks.
toxicity:
  effect: Gives some people diarrhoea or an allergic reaction, even when cooked. Destruction of red blood cells after repeated meals has been reported very rarely.
  onset: Usually within a few hours.
lookAlikes:
  suillus-granulatus: The slippery jack has a ring and a dark brown cap. The weeping bolete has no ring, a more orange cap and milky droplets on its young pores.
