description: Ein orangebrauner Schleierling mit spitz gebuckeltem Hut, der die Nieren zerstört. Er wächst im selben Moos wie Pfifferlinge und gerät mit ihnen in den Korb.
features:
  cap: 3–8 cm, orange- bis rotbraun, trocken und feinfilzig; kegelig, später ausgebreitet mit spitzem Buckel.
  gills: Dick, breit und entfernt, ockerorange, dann rostbraun.
  stem: 5–12 cm, hutfarben, gelblich gegürtelt. Jung mit Haarschleier, aber ohne Ring.
  sporePrint: Rostbraun.
  flesh: Blass ocker bis orangebraun. Riecht schwach nach Rettich.
habitat: Auf nassem, saurem Boden unter Fichten und Kiefern, zwischen Torfmoos und Heidelbeeren.
toxicity:
  effect: Orellanin verursacht Nierenversagen, das tödlich enden oder lebenslange Dialyse oder eine Transplantation nötig machen kann. Kochen und Trocknen zerstören es nicht.
  onset: 'Sehr spät: Übelkeit kann nach etwa einem Tag einsetzen, Durst, Flankenschmerz und Nierenversagen erst nach 2 Tagen bis 3 Wochen. Wähle den Notruf, ohne auf Symptome zu warten.'
lookAlikes:
  cortinarius-orellanus: Der Spitzgebuckelte Raukopf hat einen spitzen Hut, einen gelb gegürtelten Stiel und bevorzugt nasse Nadelwälder. Der Orangefuchsige Raukopf hat einen stumpferen Hut, einen ungegürtelten Stiel und bevorzugt warme Laubwälder. Beide zerstören die Nieren.
  armillaria-mellea: Der Spitzgebuckelte Raukopf wächst am Boden und hat rostfarbene Lamellen, rostbraune Sporen und gelbliche Gürtel statt eines Rings. Der Hallimasch wächst büschelig an Holz, das vergraben sein kann, und hat einen dicken Ring und weißliche Sporen.
  boletus-edulis: Der Spitzgebuckelte Raukopf hat rostfarbene Lamellen und einen schlanken, orangebraunen Stiel. Der Steinpilz hat schwammartige Poren, nie Lamellen, und einen dicken, genetzten Stiel. Menschen, die nur auf den braunen Hut achteten, haben ihre Nieren verloren.
  psilocybe-semilanceata: Der Spitzgebuckelte Raukopf ist fleischig und trocken, hat rostfarbene Lamellen und Sporen und wächst bei Nadelbäumen. Der Spitzkegelige Kahlkopf ist winzig, feucht klebrig, hat purpurschwarze Lamellen und wächst im Grasland. Beide sind giftig, der Raukopf kann töten.
