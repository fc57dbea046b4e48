description: Ein wuchtiger, graubrauner Schneckling mit dicker Schleimschicht. In Katalonien ist er wohlbekannt, in weiten Teilen Mitteleuropas selten und gefährdet.
features:
  cap: 5–15 cm, grau- bis olivbraun, am breiten Buckel dunkler, sehr schleimig.
  gills: Weiß bis creme, dick, wachsartig und entfernt, kurz herablaufend.
  stem: 5–12 cm, dick und spindelig; oben weiß und flockig, darunter schleimig und bräunlich genattert.
  sporePrint: Weiß.
  flesh: Weiß und fest, unveränderlich. Riecht schwach aromatisch.
habitat: In grasigen Kiefernwäldern auf Kalk, oft in Gruppen.
lookAlikes:
  tricholoma-pardinum: Der Große Kiefernschneckling ist an Hut und Stiel glatt und schleimig und hat entfernte, herablaufende Lamellen. Der Tigerritterling ist trocken und schuppig, mit ausgebuchteten Lamellen und Mehlgeruch.
  amanita-phalloides: Der Große Kiefernschneckling hat dicke, angewachsene Lamellen und einen schleimigen, unten verjüngten Stiel. Ein olivbrauner Grüner Knollenblätterpilz hat freie, gedrängte Lamellen, eine Manschette und eine bescheidete Knolle.
