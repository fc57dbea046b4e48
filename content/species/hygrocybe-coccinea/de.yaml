description: Ein kleiner, kirschroter Saftling, der altes, ungedüngtes Grünland anzeigt. Er schwindet mit seinem Lebensraum und ist in Deutschland geschützt.
features:
  cap: 2–6 cm, scharlach- bis kirschrot, glockig bis gewölbt, feucht, aber nicht schleimig.
  gills: Dick, wachsartig und breit angewachsen, rot mit gelber Schneide.
  stem: 3–7 cm, rot, zur Basis gelblich, glatt, hohl und oft zusammengedrückt.
  sporePrint: Weiß.
  flesh: Rot bis orange und wässrig. Schwärzt nicht, anders als der giftige Schwärzende Saftling.
habitat: Auf kurzrasigen, moosigen Weiden und alten Friedhöfen; in Nordamerika meist im Wald.
lookAlikes:
  russula-emetica: Der Kirschrote Saftling ist durchweg rot oder orange und hat wachsartige Lamellen. Der Speitäubling ist nur am Hut rot, mit weißen Lamellen und weißem, brüchigem Stiel.
