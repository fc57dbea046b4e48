description: Der kalifornische Ölbaumtrichterling, trüborange mit olivem Schimmer. Er wächst unter denselben Eichen und in denselben nassen Monaten wie die dortigen Pfifferlinge.
features:
  cap: 5–20 cm, flach bis trichterförmig und wellig, trüborange bis orangebraun mit Olivtönen.
  gills: Blattartig dünn, olivgelb bis orange, herablaufend; frisch schwach leuchtend.
  stem: 4–15 cm, oft exzentrisch, verjüngt, olivgelb; ohne Ring.
  sporePrint: Cremefarben bis blassgelb.
  flesh: Trüborange bis oliv, nie weiß; Geruch mild.
habitat: Büschelig an Stümpfen, Stammfüßen und vergrabenen Wurzeln von Eiche und Eukalyptus in Kalifornien und Mexiko.
toxicity:
  effect: Illudine verursachen schwere Krämpfe und Brechdurchfälle, die zur Austrocknung führen können.
  onset: Nach 30 Minuten bis 3 Stunden.
lookAlikes: {}
