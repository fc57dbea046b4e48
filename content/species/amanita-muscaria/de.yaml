description: Der rote, weiß getupfte Pilz aus dem Bilderbuch. Regen kann die Flocken abwaschen und den Hut orange ausbleichen; in Nordamerika sind gelbe Formen häufig.
features:
  cap: 8–20 cm, scharlachrot bis orange oder gelb, mit abwischbaren weißen Flocken; Rand im Alter gerieft.
  gills: Weiß, gedrängt und frei.
  stem: 8–20 cm, weiß, mit schlaffem Ring und einer von Warzengürteln umgebenen Knolle.
  sporePrint: Weiß.
  flesh: Weiß, direkt unter der Huthaut gelborange. Fast geruchlos.
habitat: Bei Birken, Fichten und Kiefern auf saurem Boden, in Wäldern, Heiden und Forsten.
toxicity:
  effect: 'Ibotensäure und Muscimol wirken auf das Gehirn: Erbrechen, Verwirrtheit, Zuckungen und tiefe Benommenheit. In schweren Fällen folgen Krämpfe und Koma; Todesfälle sind selten, aber belegt.'
  onset: Meist nach 30 Minuten bis 3 Stunden; die Wirkung kann einen Tag anhalten.
lookAlikes:
  amanita-caesarea: Der Fliegenpilz hat weiße Lamellen, einen weißen Stiel und eine warzige Knolle, auch wenn Regen den Hut kahl gewaschen hat. Der Kaiserling hat gelbe Lamellen und einen gelben Stiel in einer großen weißen Scheide.
  amanita-jacksonii: Der Fliegenpilz hat weiße Lamellen und Warzengürtel an der Knolle. Amanita jacksonii hat gelbe Lamellen, einen orange genatterten gelben Stiel und eine weiße Scheide.
  amanita-rubescens: Ein ausgeblasster Fliegenpilz ist unter der Huthaut gelborange und rötet nie. Der Perlpilz hat einen fleischbraunen Hut, einen gerieften Ring und an Verletzungen weinrötliches Fleisch.
