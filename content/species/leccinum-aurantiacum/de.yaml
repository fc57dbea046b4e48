description: Ein hoher Röhrling mit ziegelorangem Hut und rotbraun beschupptem Stiel. Sein Fleisch verfärbt sich im Schnitt über weingrau bis fast schwarz.
features:
  cap: 6–20 cm, orangerot bis ziegelbraun, trocken; die Huthaut steht am Rand über.
  gills: Winzige weißliche Poren, im Alter graubeige, auf Druck bräunlich.
  stem: 8–20 cm, weißlich, mit abstehenden, bald fuchsroten bis dunkelbraunen Schüppchen.
  sporePrint: Oliv- bis ockerbraun.
  flesh: Fest und weiß, erst weinrosa, dann grauschwarz anlaufend, in der Basis manchmal blaugrün; kaum Geruch.
habitat: Bei Espe, Pappel, Eiche und Birke in lichten Wäldern und an Waldrändern.
toxicity:
  effect: Verursacht roh oder ungenügend gegart starkes Erbrechen. Verwandte Rotkappen in Nordamerika haben auch gegart ernste Vergiftungen ausgelöst.
  onset: Meist nach 1–4 Stunden.
lookAlikes:
  leccinum-scabrum: Die Laubwaldrotkappe hat einen orangen Hut mit überstehender Haut und schwärzendes Fleisch. Der Birkenpilz hat einen braunen Hut und kaum verfärbendes Fleisch.
