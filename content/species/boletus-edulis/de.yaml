description: Ein kräftiger Röhrling mit brotkrustenfarbenem Hut und feinem weißem Netz an der Stielspitze. Er erscheint in Schüben, meist zwei bis drei Wochen nach ergiebigem Regen.
features:
  cap: 8–25 cm, halbkugelig, später polsterförmig; hasel- bis kastanienbraun mit weißlichem Rand, feucht etwas speckig.
  gills: Feine Poren, erst weiß, dann gelb und zuletzt olivgrün; auf Druck nicht blauend.
  stem: 8–20 cm, bauchig bis keulig, weißlich bis hellbraun, oben mit erhabenem weißem Netz; ohne Ring.
  sporePrint: Olivbraun.
  flesh: Weiß und fest, im Schnitt unveränderlich, unter der Huthaut rötlich braun; Geruch schwach pilzig.
habitat: Auf sauren Böden bei Fichte, Buche, Kiefer, Birke oder Eiche, oft an moosigen Waldrändern und Schneisen, wo auch der Fliegenpilz wächst.
lookAlikes:
  tylopilus-felleus: Der Steinpilz hat ein feines weißes Stielnetz und im Alter gelbe bis olivgrüne Poren. Der Gallenröhrling hat ein grobes dunkelbraunes Netz und rosa werdende Poren.
  rubroboletus-satanas: Der Satansröhrling hat einen kalkweißen Hut, orange bis rote Poren, einen rot überlaufenen Stiel und blauendes Fleisch. Der Steinpilz hat einen braunen Hut, kein Rot an Poren oder Stiel und weiß bleibendes Fleisch.
  boletus-huronensis: Boletus huronensis hat blassgelbes Fleisch, langsam blauende Poren und kaum ein Stielnetz. Der Steinpilz hat weißes, unveränderliches Fleisch und ein deutliches weißes Netz.
  rubroboletus-pulcherrimus: Rubroboletus pulcherrimus hat dunkelrote Poren, ein rotes Stielnetz und rasch blauendes Fleisch. Der Steinpilz hat weiße bis olivgrüne Poren, ein weißes Netz und unveränderliches Fleisch.
  imleria-badia: Der Maronenröhrling hat einen längs gemaserten Stiel ohne Netz, und seine Poren werden auf Druck blaugrün. Der Steinpilz hat ein weißes Netz und blaut nicht.
