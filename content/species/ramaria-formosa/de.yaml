description: 'Eine hohe Koralle, jung in drei Farben: weißer Strunk, lachsrosa Äste und zitronengelbe Spitzen. Im Alter verblasst sie zum selben Ocker wie ihre Verwandten.'
features:
  cap: Büschel von 10–25 cm Höhe aus aufrechten lachsrosa Ästen mit gelben Spitzen.
  gills: Keine; die Sporen reifen auf den glatten Ästen.
  stem: Kräftiger Strunk, 3–6 cm dick, unten weißlich, oben rosa.
  sporePrint: Ockergelb.
  flesh: Weiß, auf Druck manchmal weinbraun, trocken kreidig-brüchig; kaum Geruch.
habitat: Auf dem Boden unter Buchen und Eichen, oft auf Kalk.
toxicity:
  effect: Unbekannte Reizstoffe verursachen auch nach dem Garen Koliken, Erbrechen und starken Durchfall.
  onset: Nach 30 Minuten bis 4 Stunden.
lookAlikes: {}
