description: Große goldorange Büschel am Fuß von Bäumen, bestäubt von den eigenen rostbraunen Sporen. Der Name umfasst weltweit mehrere nah verwandte Arten.
features:
  cap: 5–20 cm, gewölbt, trocken, goldgelb bis fuchsorange, fein faserig oder angedrückt schuppig.
  gills: Gedrängt, gelb, später leuchtend rostbraun, breit angewachsen.
  stem: 6–20 cm, kräftig und spindelförmig, mit einem von Sporen rostbraunen Ring.
  sporePrint: Rostorange bis rotbraun.
  flesh: Dick, fest und gelb; Geruch schwach.
habitat: An Stümpfen und Stammfüßen von Eichen und anderen Laubbäumen, seltener an Nadelholz.
toxicity:
  effect: Verursacht Erbrechen und Schwindel; seine Gymnopiline wirken auf das Nervensystem. Nordamerikanische und asiatische Formen können zudem Psilocybin enthalten, das Verwirrtheit und Halluzinationen auslöst.
  onset: Nach 15 Minuten bis 2 Stunden.
lookAlikes:
  galerina-marginata: Der Gifthäubling ist klein und dünnfleischig, mit kahlem, feuchtem Hut. Der Beringte Flämmling hat dickes gelbes Fleisch und einen trockenen, faserigen Hut. Beide haben einen Ring und rostbraune Sporen und sind jung schwer zu trennen.
