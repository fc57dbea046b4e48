description: Ein düsterer, harter Täubling, dessen Fleisch im Schnitt rötet, danach aber nicht schwärzt. In Ostasien hat er viele Menschen getötet; ähnliche Pilze werden aus dem Südosten der USA gemeldet.
features:
  cap: 5–15 cm, trüb graubraun, trocken und matt; gewölbt, dann vertieft.
  gills: Cremefarben, dick, spröde und entfernt, auf Druck rötend.
  stem: 3–9 cm, dick und hart, heller als der Hut, ohne Ring.
  sporePrint: Weiß.
  flesh: Weiß und spröde, langsam rötend, ohne zu schwärzen; ohne Milch.
habitat: In warmen, immergrünen Wäldern aus Eichen und ihren Verwandten in China, Japan, Korea und Taiwan.
toxicity:
  effect: Cycloprop-2-encarbonsäure zersetzt die Muskulatur, was zu tödlichem Nieren- und Herzversagen führen kann.
  onset: Erbrechen und Durchfall nach 30 Minuten bis 2 Stunden; Muskelschmerzen und dunkler Urin binnen etwa eines Tages. Wähle sofort den Notruf.
lookAlikes: {}
