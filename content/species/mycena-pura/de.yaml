description: Ein häufiger Helmling der Laubstreu, der lila, rosa, blaugrau oder fast weiß sein kann. In jeder Farbe riecht er nach Rettich.
features:
  cap: 2–5 cm, meist lila, trocken blasser; glockig, dann flach, feucht mit gerieftem Rand.
  gills: Weißlich bis blasslila, breit, angewachsen und queraderig verbunden.
  stem: 4–8 cm, glatt, hohl und brüchig, an der Basis weiß striegelig.
  sporePrint: Weiß.
  flesh: Dünn und wässrig. Riecht zerrieben deutlich nach Rettich.
habitat: Zerstreut in Laub- und Nadelstreu aller Waldtypen, manchmal in moosigen Wiesen.
toxicity:
  effect: Verursacht Magen-Darm-Beschwerden, manchmal mit Schweißausbrüchen und Speichelfluss. Geringe Mengen Muskarin wurden berichtet.
  onset: Meist nach 30 Minuten bis 3 Stunden.
lookAlikes: {}
