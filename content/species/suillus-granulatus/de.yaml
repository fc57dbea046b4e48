description: Ein schmieriger, ringloser Kiefernröhrling, dessen junge Poren milchige Tröpfchen ausscheiden. An der Stielspitze trocknen solche Tropfen zu kleinen Körnchen.
features:
  cap: 4–10 cm, orangebraun bis rostgelb, feucht schleimig.
  gills: Feine blassgelbe Poren, jung mit milchigen Tropfen; nicht blauend.
  stem: 4–8 cm, blassgelb, oben mit cremefarbenen bis bräunlichen Körnchen; ohne Ring.
  sporePrint: Ockerbraun.
  flesh: Weich und blassgelb, unveränderlich; Geruch schwach würzig.
habitat: Bei zweinadeligen Kiefern auf Kalkboden, oft im Gras an Waldrändern.
toxicity:
  effect: Wirkt bei manchen Menschen stark abführend; das Anfassen kann Hautausschlag auslösen.
  onset: Durchfall innerhalb weniger Stunden, Ausschlag nach ein bis zwei Tagen.
lookAlikes: {}
