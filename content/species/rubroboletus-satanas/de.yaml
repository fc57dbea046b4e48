description: Ein wuchtiger Röhrling mit kalkweißem Hut, roten Poren und bauchigem rot-gelbem Stiel. Alte Exemplare riechen nach Aas.
features:
  cap: 10–30 cm, dick und halbkugelig, kalkweiß bis hellgrau oder olivocker.
  gills: Feine Poren, ganz jung gelb, bald orange bis blutrot; auf Druck blauend.
  stem: 5–15 cm, oft so breit wie hoch, oben gelb, darunter karminrot, mit feinem rotem Netz.
  sporePrint: Olivbraun.
  flesh: Weißlich bis blassgelb, langsam hellblau anlaufend; der Geruch wird im Alter aasartig.
habitat: Warme, lichte Buchen- und Eichenwälder auf Kalk; selten.
toxicity:
  effect: Das Eiweiß Bolesatin verursacht heftiges, anhaltendes Erbrechen und teils blutigen Durchfall. Roh genügt ein kleines Stück, auch gegart ist der Pilz giftig.
  onset: Nach 30 Minuten bis etwa 6 Stunden.
lookAlikes: {}
