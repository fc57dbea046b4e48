description: Eine herbstliche Verwandte der Frühjahrslorchel, deren brauner Hut wie ein Sattel oder eine Mitra aufgefaltet ist. An der Pazifikküste erscheint sie auch im Winter und Frühling.
features:
  cap: 3–10 cm, mit zwei bis vier aufragenden Zipfeln, zimt- bis dunkel rotbraun, glatt oder leicht runzelig.
  gills: Keine; die Sporen reifen auf der Außenseite der Lappen.
  stem: 3–8 cm, weißlich bis rosagrau, feinfilzig, hohl, ohne Rippen.
  sporePrint: Weißlich bis gelblich ocker.
  flesh: Dünn, blass und brüchig; kaum Geruch.
habitat: Auf oder neben morschem Nadelholz, auf Rindenresten und alten Brandstellen, meist im Bergland.
toxicity:
  effect: Soll Gyromitrin enthalten, das Gift der Frühjahrslorchel, das Leber und Nervensystem schädigt.
  onset: Meist nach 5–12 Stunden.
lookAlikes: {}
