description: Ein großer weißer Wiesenpilz mit Anisgeruch und Zahnradmuster auf der Ringunterseite. Jung sind seine Lamellen fast so weiß wie die tödlicher Knollenblätterpilze; zudem reichert er Cadmium an.
features:
  cap: 7–20 cm, weiß bis creme, seidig; gilbt an Druckstellen langsam und bleibend.
  gills: Frei und gedrängt; weißlich, dann graurosa, zuletzt schwarzbraun.
  stem: 7–14 cm, weiß, leicht keulig, mit großem, hängendem, unterseits zahnradartigem Ring. Ohne Scheide.
  sporePrint: Dunkel- bis schwarzbraun.
  flesh: Weiß und dick, in der Stielbasis nicht chromgelb. Riecht nach Anis.
habitat: In Ringen auf Weiden, in Parks und an grasigen Waldrändern, oft in Stallnähe.
lookAlikes:
  agaricus-xanthodermus: Der Schafchampignon gilbt langsam und riecht nach Anis. Der Karbolchampignon wird binnen Sekunden chromgelb, vor allem in der angeschnittenen Stielbasis, verfärbt später bräunlich und riecht nach Tinte oder Karbol.
