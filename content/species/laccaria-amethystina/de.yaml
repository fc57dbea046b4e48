description: Ein kleiner Pilz, der feucht ganz tiefviolett ist und trocken fast weiß ausblasst. Er reichert Arsen und radioaktives Cäsium aus dem Boden an.
features:
  cap: 2–6 cm, violett, trocken blass lilagrau; gewölbt, dann flach mit feinschuppiger, genabelter Mitte.
  gills: Violett, dick und entfernt, von den Sporen weiß bestäubt.
  stem: 4–10 cm, violett, weißlich längsfaserig, zäh und oft verdreht, ohne Ring und Schleier.
  sporePrint: Weiß bis ganz blass lila.
  flesh: Dünn und lila. Ohne besonderen Geruch.
habitat: Gesellig in Laubstreu und Moos, besonders unter Buchen.
lookAlikes:
  mycena-pura: Der Violette Lacktrichterling hat dicke, entfernte, tiefviolette Lamellen und einen zähen, faserigen Stiel. Der Rettichhelmling hat hellere, dichtere Lamellen, einen glatten, brüchigen Stiel und Rettichgeruch.
