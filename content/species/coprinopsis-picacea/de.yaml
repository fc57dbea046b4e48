description: Ein hoher Tintling, dessen weiße Hülle auf fast schwarzem Hut in Flecken aufreißt. Meist steht er einzeln im Buchenlaub.
features:
  cap: 3–8 cm, eiförmig, dann glockig; anfangs weiß, dann glänzend dunkelbraun mit filzigen weißen Flecken.
  gills: Gedrängt und frei; weiß, dann graurosa, zuletzt schwarz zerfließend.
  stem: 10–25 cm, weiß, hohl und feinflockig, mit kleiner Knolle und ohne Ring.
  sporePrint: Schwarz.
  flesh: Dünn und wässrig. Riecht nach Teer oder Mottenkugeln.
habitat: In Buchen- und Eichenwäldern auf Kalk, manchmal auf Holzhäcksel.
toxicity:
  effect: Kann Übelkeit, Erbrechen und Durchfall verursachen. Der Giftstoff ist unbekannt.
  onset: Kaum dokumentiert; mit Magen-Darm-Beschwerden ist binnen weniger Stunden zu rechnen.
lookAlikes:
  coprinus-comatus: Der Spechttintling hat abwischbare weiße Flecken auf dunklem Hut, keinen Ring und Teergeruch. Der Schopftintling ist unter seinen festen, abstehenden Schuppen weiß und hat einen losen Ring.
