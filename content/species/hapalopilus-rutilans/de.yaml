description: Ein kleiner, weicher Porling, innen wie außen zimtfarben. Er widerlegt die Faustregel, dass es keine giftigen Porlinge gebe.
features:
  cap: 3–12 cm, nieren- bis kissenförmig, matt zimt- bis ockerbraun, feinfilzig.
  gills: Kleine, eckige zimtbraune Poren; die Röhren sind miteinander verwachsen.
  stem: Fehlt; breit am Holz angewachsen.
  sporePrint: Weiß.
  flesh: Hell zimtfarben, weich und wässrig, trocken leicht und brüchig; ein Tropfen Ammoniak oder Lauge färbt es violett.
habitat: An toten Ästen und dünnen Stämmen von Eiche, Hasel, Eberesche und Birke, gelegentlich an Tanne.
toxicity:
  effect: Polyporsäure schädigt Gehirn, Leber und Nieren und verursacht Erbrechen, Schwindel und Sehstörungen. Typisch ist violetter Urin.
  onset: Nach etwa 12 Stunden.
lookAlikes: {}
