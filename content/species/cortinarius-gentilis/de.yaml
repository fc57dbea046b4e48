description: Ein kleiner, schlanker, orangebrauner Schleierling mit zitronengelb gegürteltem Stiel. Er gleicht einem schmächtigen Spitzgebuckelten Raukopf und wächst im selben Moos.
features:
  cap: 1–5 cm, kegelig, dann gewölbt und gebuckelt; feucht orangebraun, trocken aprikosengelb.
  gills: Breit und entfernt, zimt- bis rostbraun.
  stem: 4–10 cm, dünn und oft verbogen, hutfarben, gelb gegürtelt. Jung mit Haarschleier, aber ohne Ring.
  sporePrint: Rostbraun.
  flesh: Dünn, gelb bis hellbraun. Riecht nach rohen Kartoffeln oder Rettich.
habitat: Gesellig im Moos feuchter, saurer Nadelwälder, vor allem im Norden und im Gebirge.
toxicity:
  effect: Ihm wurde lange das nierenzerstörende Orellanin zugeschrieben. Eine finnische Studie von 2003 fand keine Giftwirkung, doch die Quellen sind uneins; er gilt daher als tödlich.
  onset: Eine Orellaninvergiftung zeigt sich erst nach 2 Tagen bis 3 Wochen. Wähle den Notruf, ohne auf Symptome zu warten.
lookAlikes:
  craterellus-tubaeformis: Der Goldgelbe Raukopf hat einen gebuckelten Hut, rostfarbene echte Lamellen und einen gelb gegürtelten Stiel. Der Trompetenpfifferling hat einen durchbohrten Hut, grauliche, gegabelte Leisten und einen ungegürtelten Stiel.
  cortinarius-rubellus: Der Goldgelbe Raukopf ist dünner, und sein glatter Hut blasst beim Trocknen aus. Der Spitzgebuckelte Raukopf ist kräftiger, und sein filziger Hut behält die Farbe. Beide gelten als tödlich.
