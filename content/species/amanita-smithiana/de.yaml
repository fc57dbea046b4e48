description: Ein flockiger weißer Wulstling des pazifischen Nordwestens mit langem, wurzelndem Stiel. Fast alle Vergifteten hatten ihn für Matsutake gehalten.
features:
  cap: 5–17 cm, weiß, mit weichen, wattigen Hüllresten und fetzig behangenem Rand.
  gills: Weiß bis creme, gedrängt, frei oder schmal angeheftet.
  stem: 6–18 cm, weiß und wollig-flockig, mit zerrissenem Ring. In Bodenhöhe am dicksten, darunter lang wurzelnd.
  sporePrint: Weiß.
  flesh: Weiß, unveränderlich. Geruch schwach, im Alter unangenehm.
habitat: In Nadel- und Mischwäldern von British Columbia bis Kalifornien, oft bei morschem Holz.
toxicity:
  effect: Ein Nierengift, vermutlich allenisches Norleucin, verursacht akutes Nierenversagen, das oft wochenlange Dialyse erfordert und unbehandelt tödlich sein kann.
  onset: Erbrechen und Bauchschmerzen nach 30 Minuten bis 12 Stunden, Nierenversagen nach 2–6 Tagen. Wähle den Notruf, ohne auf Symptome zu warten.
lookAlikes:
  tricholoma-murrillianum: Amanita smithiana hat wattige Hüllreste und einen in Bodenhöhe verdickten, wurzelnden Stiel. Tricholoma murrillianum hat anliegende bräunliche Fasern, einen sehr harten, gleichmäßig verjüngten Stiel und Zimtgeruch. Beide wachsen nebeneinander.
  russula-brevipes: Amanita smithiana hat einen flockigen, wurzelnden Stiel mit Ringresten. Russula brevipes hat einen vertieften Hut und einen kurzen, kahlen Stiel, der wie Kreide bricht.
  tricholoma-matsutake: Amanita smithiana ist weiß und wattig, mit spindeliger, wurzelnder Basis. Der Matsutake hat anliegende braune Schuppen, einen harten, verjüngten Stiel und würzigen Geruch. Wer Matsutake aus Asien oder Europa kennt, ist im Westen Nordamerikas gefährdet.
