description: Orange Trichter in Büscheln am Fuß von Ölbäumen und Eichen, deren Lamellen im Dunkeln schwach leuchten. Auf vergrabenen Wurzeln scheint er wie ein Pfifferling auf dem Boden zu stehen.
features:
  cap: 5–14 cm, trichterförmig, orange bis rotbraun, fein radialfaserig.
  gills: Dünn, scharfschneidig und gedrängt, goldorange, weit herablaufend.
  stem: 5–14 cm, oft exzentrisch, nach unten verjüngt, orangebraun; ohne Ring.
  sporePrint: Cremefarben bis blassgelb.
  flesh: Durchgehend gelborange, zäh und faserig; Geruch aufdringlich.
habitat: An Stümpfen und Wurzeln von Ölbaum, Eiche und Edelkastanie; vor allem im Mittelmeerraum, weiter nördlich selten.
toxicity:
  effect: Illudine verursachen heftiges Erbrechen, Krämpfe, Schweißausbrüche und Durchfall, manchmal mit leichter Leberschädigung. Kochen beseitigt sie nicht.
  onset: Nach 30 Minuten bis 3 Stunden.
lookAlikes: {}
