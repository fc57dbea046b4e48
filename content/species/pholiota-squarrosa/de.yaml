description: Ein strohgelber Pilz mit abstehenden braunen Schuppen, der in großen Büscheln am Fuß von Bäumen wächst. Er gerät besonders oft zwischen gesammelte Hallimasche.
features:
  cap: 4–12 cm, trocken, strohgelb, bis zum Rand mit abstehenden rostbraunen Schuppen besetzt.
  gills: Gedrängt und angewachsen; blassgelb, dann oliv- und rostbraun.
  stem: 6–15 cm, über dem zerrissenen Ring glatt, darunter so schuppig wie der Hut.
  sporePrint: Rostbraun.
  flesh: Blassgelb und fest. Riecht nach Rettich oder Knoblauch.
habitat: Am Fuß lebender Buchen, Eschen, Apfelbäume und Espen und an ihren Stümpfen, auch an Fichten.
toxicity:
  effect: Ein unbekannter Reizstoff verursacht teils heftige Brechdurchfälle. Vergiftungen werden häufiger mit Alkohol gemeldet, aber auch ohne.
  onset: Nach etwa 1 bis 10 Stunden.
lookAlikes:
  armillaria-mellea: Der Sparrige Schüppling hat grobe, festsitzende Schuppen an Hut und Stiel und braune Sporen. Der Hallimasch hat nur feine, abwischbare Schüppchen in der Hutmitte und weiße Sporen.
  kuehneromyces-mutabilis: Beide haben einen schuppigen Stiel und braune Sporen. Beim Sparrigen Schüppling ist auch der Hut trocken und schuppig; das Stockschwämmchen hat einen kahlen, zweifarbigen Hut.
