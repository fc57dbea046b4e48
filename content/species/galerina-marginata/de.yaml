description: Ein kleiner honigbrauner Totholzpilz mit denselben Giften wie der Grüne Knollenblätterpilz. Am häufigsten ist er im Herbst, er kann aber in jedem Monat erscheinen, auch mitten in Büscheln anderer Arten.
features:
  cap: 1–6 cm, gewölbt bis flach, feucht bernsteinbraun mit fein gerieftem Rand, trocken hellocker.
  gills: Schmal und gedrängt, hellocker, später rostbraun, breit angewachsen.
  stem: 2–8 cm, schlank, mit dünnem, vergänglichem Ring; darunter braun und anliegend silbrig überfasert.
  sporePrint: Rostbraun.
  flesh: Dünn und bräunlich; riecht zerdrückt oft nach Mehl.
habitat: Einzeln oder büschelig an morschem Nadel- und Laubholz, auf Holzhäckseln und im Moos über vergrabenem Holz.
toxicity:
  effect: Amatoxine zerstören die Leber und können töten. Kochen, Trocknen und Einfrieren beseitigen sie nicht.
  onset: Brechdurchfälle nach 6–24 Stunden, dann scheinbare Besserung und nach 2–4 Tagen Leberversagen. Hol Hilfe, bevor Beschwerden auftreten.
lookAlikes:
  psilocybe-semilanceata: Der Gifthäubling hat rostbraune Sporen, einen gewölbten Hut und meist eine Ringzone und wächst an Holz, das auch vergraben sein kann. Der Spitzkegelige Kahlkopf hat purpurschwarze Sporen, einen spitzen Hut und keinen Ring und wächst auf Weiden.
