description: Kürbisorange Büschel aus oft Dutzenden Hüten rund um Eichenstümpfe. Im Osten Nordamerikas gehört er zu den häufigsten Ursachen von Pilzvergiftungen.
features:
  cap: 5–20 cm, flach bis leicht trichterförmig, oft mit kleinem Buckel, leuchtend orange.
  gills: Dünn, gedrängt und ungegabelt, orange, herablaufend; frisch schwach leuchtend.
  stem: 5–20 cm, orange, zur gemeinsamen Büschelbasis verjüngt; ohne Ring.
  sporePrint: Cremefarben bis blassgelb.
  flesh: Durchgehend blassorange und faserig; ohne Aprikosengeruch.
habitat: An Stümpfen und vergrabenen Wurzeln von Eichen und anderen Laubbäumen, auch im Rasen; in Europa selten.
toxicity:
  effect: Illudin S und M verursachen roh wie gegart schweres Erbrechen, Krämpfe und Durchfall.
  onset: Nach 30 Minuten bis 3 Stunden.
lookAlikes:
  pleurotus-ostreatus: Der Leuchtende Ölbaumpilz hat orange Lamellen, oranges Fleisch und einen langen Stiel. Der Austernseitling hat weißliche Lamellen, weißes Fleisch und höchstens einen kurzen seitlichen Stiel.
