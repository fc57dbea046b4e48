description: Ein kräftiger, bitterer Röhrling mit tongrauem Hut, gelben Poren und karminrotem Stiel. Er zeigt, dass auch ein Röhrling ohne rote Poren giftig sein kann.
features:
  cap: 6–15 cm, trocken und samtig, hellgrau bis tonfarben oder olivocker, mit eingebogenem Rand.
  gills: Feine zitronengelbe, später olivfarbene Poren, auf Druck blaugrün.
  stem: 5–15 cm, oben gelb, unten karminrot, deutlich genetzt. Das Rot kann im Alter verblassen.
  sporePrint: Olivbraun.
  flesh: Weißlich bis blassgelb, im Schnitt hellblau anlaufend; Geruch schwach säuerlich.
habitat: Auf nährstoffarmem, saurem Boden bei Fichten, Tannen und Buchen, vor allem im Berg- und Hügelland.
toxicity:
  effect: Verursacht Bauchschmerzen, Erbrechen und Durchfall, vor allem roh und möglicherweise auch gegart.
  onset: Meist binnen weniger Stunden.
lookAlikes:
  boletus-edulis: Der Schönfußröhrling hat einen graulichen Hut, Rot am Stiel sowie blauende Poren und blauendes Fleisch. Der Steinpilz hat einen braunen Hut, kein Rot am Stiel und blaut nie.
  imleria-badia: Beide haben gelbe, blauende Poren. Der Schönfußröhrling hat einen hellen Hut und einen roten, genetzten Stiel; der Maronenröhrling hat einen dunkelbraunen Hut und einen braunen Stiel ohne Netz.
  neoboletus-erythropus: Der Schönfußröhrling hat einen hellen Hut, gelbe Poren und einen genetzten Stiel. Der Flockenstielige Hexenröhrling hat einen dunkelbraunen Hut, rote Poren und einen geflockten Stiel.
  rubroboletus-satanas: Der Schönfußröhrling behält gelbe Poren und wächst auf saurem Boden. Der Satansröhrling hat bald rote Poren und wächst auf Kalk. Beide sind giftig.
