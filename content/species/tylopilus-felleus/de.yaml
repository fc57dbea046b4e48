description: Ein gallenbitterer Röhrling, der jung dem Steinpilz täuschend ähnelt. Mit der Reife treten die rosa Poren und das dunkle Stielnetz hervor.
features:
  cap: 5–15 cm, polsterförmig, honig- bis graubraun, trocken und wildlederartig.
  gills: Poren weiß, später schmutzig rosa, unter dem Hutrand vorgewölbt, auf Druck bräunlich.
  stem: 6–12 cm, keulig, ocker- bis olivgelb, mit grobem, erhabenem dunkelbraunem Netz.
  sporePrint: Rosa bis rosabraun.
  flesh: Weiß, im Schnitt unverändert oder schwach rosa; kaum Geruch.
habitat: Auf sauren Böden unter Fichten und Kiefern, oft neben oder auf morschen Stümpfen.
toxicity:
  effect: Die Bitterstoffe überstehen das Kochen und können Magen-Darm-Beschwerden auslösen.
  onset: Innerhalb weniger Stunden.
lookAlikes: {}
