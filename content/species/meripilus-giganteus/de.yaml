description: Riesige Rosetten aus braun gezonten Fächern am Fuß alter Buchen. Er zersetzt die Wurzeln und schwärzt überall, wo man ihn anfasst.
features:
  cap: Rosetten von 40–100 cm aus je 10–30 cm breiten Fächern, ocker und braun gezont mit hellem Rand.
  gills: Winzige cremefarbene Poren, die auf Druck nach einigen Minuten braun und dann schwarz werden.
  stem: Kurze Stiele, die in einen knolligen Strunk übergehen.
  sporePrint: Weiß.
  flesh: Weiß und faserig, langsam schwärzend, im Alter ledrig; Geruch säuerlich pilzig.
habitat: Am Fuß von Buchen und ihren Stümpfen oder über den Wurzeln, seltener an Eiche oder Linde.
toxicity:
  effect: Verursacht roh oder alt Magen-Darm-Beschwerden, bei manchen Menschen auch gegart.
  onset: Meist innerhalb weniger Stunden.
lookAlikes: {}
