description: Eine weiche rote Zunge, die aus alten Eichen ragt. Ihr Fleisch ist wie rohes Rindfleisch gemasert und sondert roten Saft ab.
features:
  cap: 8–30 cm, zungenförmig, rosarot, im Alter leberbraun, rau und klebrig.
  gills: Feine cremefarbene Poren, auf Druck rotbraun; die Röhrchen stehen einzeln wie Bürstenborsten.
  stem: Fehlt oder ist kurz, dick und seitlich.
  sporePrint: Blassrosa bis rosaocker.
  flesh: Dick, saftig und rot mit hellen Adern; Geruch säuerlich.
habitat: Tief am Stamm und an Stümpfen alter Eichen und Edelkastanien.
lookAlikes:
  hapalopilus-rutilans: Der Zimtfarbene Weichporling ist durchgehend matt zimtbraun, hat verwachsene Röhren, keinen roten Saft und wird mit Ammoniak violett. Der Leberreischling hat rot gemasertes Fleisch, roten Saft und einzeln stehende Röhrchen.
