description: A stout lilac webcap that is yellow-brown inside. It is a frequent stray in collections of wood blewits.
features:
  cap: 4–12 cm, pale lilac, dry and silky, fading to silvery ochre and often cracking.
  gills: Saffron ochre even when young, later rust brown; fairly widely spaced.
  stem: 5–10 cm, lilac, with a club-shaped base and a cobweb veil that leaves a rusty zone.
  sporePrint: Rust brown.
  flesh: Marbled saffron to yellow-brown. Pungent, sweetish smell like acetylene or overripe pears.
habitat: On acid soil in mossy spruce and pine woods, especially in uplands.
toxicity:
  effect: Unidentified irritants cause nausea, vomiting and diarrhoea.
  onset: Usually within 4 hours. Other webcaps cause kidney failure days later, so always call a poison centre.
lookAlikes: {}
