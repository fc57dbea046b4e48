description: Ein kleiner, ledergelber Pilz, der dunkelgrüne Ringe in den Rasen zeichnet, bei Trockenheit schrumpft und nach Regen wieder auflebt. Im selben Rasen wachsen tödliche Trichterlinge und Schirmlinge.
features:
  cap: 2–5 cm, glatt, feucht lederbraun, trocken cremefarben, breit gebuckelt.
  gills: Cremefarben, dick und entfernt, fast frei; nie herablaufend.
  stem: 3–7 cm, blass, schlank und so zäh, dass er sich verdrehen lässt, ohne zu brechen. Ohne Ring.
  sporePrint: Weiß.
  flesh: Weißlich und elastisch. Riecht nach Bittermandel oder Gewürznelken.
habitat: In Ringen und Bögen in Rasen, auf Weiden, an Wegrändern und in Dünen.
lookAlikes:
  inosperma-erubescens: Der Nelkenschwindling hat einen glatten Hut, entfernte cremefarbene Lamellen und weiße Sporen. Der Ziegelrote Risspilz hat einen faserigen, einreißenden Hut, gedrängte Lamellen, braune Sporen und rötet.
