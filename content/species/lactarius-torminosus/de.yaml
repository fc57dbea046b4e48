description: Ein rosa gezonter Milchling mit zottigem, eingerolltem Hutrand. Er führt weiße Milch und steht immer in der Nähe von Birken.
features:
  cap: 5–12 cm, in der Mitte vertieft, lachsrosa mit dunkleren Zonen und dicht zottigem Rand.
  gills: Gedrängt, creme bis blassrosa, leicht herablaufend; die Milch ist weiß und bleibt weiß.
  stem: 3–8 cm, blassrosa, bald hohl, manchmal mit flachen Gruben.
  sporePrint: Cremefarben bis blassgelb.
  flesh: Weiß und brüchig, nie grünend; riecht schwach nach Obst oder Terpentin.
habitat: Bei Birken in Wäldern, Heiden und Parks, auch bei einzelnen Birken zwischen Kiefern.
toxicity:
  effect: Scharfe Sesquiterpene der Milch reizen Mund und Darm und verursachen Koliken, Erbrechen und Durchfall.
  onset: Nach 15 Minuten bis 3 Stunden.
lookAlikes: {}
