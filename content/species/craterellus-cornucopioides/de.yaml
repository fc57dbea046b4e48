description: Dünne, rußfarbene Trompeten, die wie Löcher im Falllaub aussehen. In nassen Jahren bedeckt sie ganze Flächen, in trockenen bleibt sie oft aus.
features:
  cap: 3–8 cm, tief trompetenförmig mit umgeschlagenem, welligem Rand; feucht schwarz, trocken graubraun und feinschuppig.
  gills: Keine; die Außenseite ist aschgrau und glatt oder schwach runzelig.
  stem: 4–10 cm, in den Hut übergehend und bis zur Basis hohl.
  sporePrint: Weiß bis cremeocker.
  flesh: Sehr dünn, grauschwarz, leicht einreißend; Geruch schwach fruchtig.
habitat: Büschelig unter Buchen und Eichen auf Lehm- oder Kalkboden. In Nordamerika steht der Name für mehrere nahe Verwandte.
lookAlikes:
  craterellus-tubaeformis: Die Totentrompete ist ganz grauschwarz und außen fast glatt. Der Trompetenpfifferling hat einen braunen Hut, deutliche Leisten und einen gelben Stiel.
