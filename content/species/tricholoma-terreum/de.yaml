description: Ein kleiner, mausgrauer Ritterling, der scharenweise unter Kiefern wächst. In Südeuropa wird er seit Langem gesammelt, ist aber umstritten, seit in ihm muskelschädigende Stoffe gefunden wurden.
features:
  cap: 3–8 cm, mausgrau, trocken und faserfilzig, flach gebuckelt.
  gills: Weißlich bis hellgrau, ausgebuchtet und eher entfernt, nicht gilbend.
  stem: 3–8 cm, weiß, seidig und brüchig, ohne Ring.
  sporePrint: Weiß.
  flesh: Dünn, grauweiß und brüchig. Fast geruchlos, nicht mehlig.
habitat: Unter Kiefern auf Kalk, in Wäldern, Forsten und Parks.
toxicity:
  effect: Seine Saponaceolide schädigten 2014 in einer Studie die Muskeln von Mäusen. Ob übliche Mengen Menschen schaden, ist umstritten.
  onset: Nicht bekannt. Beim verwandten Grünling beginnen Muskelschmerzen und dunkler Urin nach 1–3 Tagen.
lookAlikes: {}
