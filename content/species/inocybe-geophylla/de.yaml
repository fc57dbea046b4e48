description: Ein kleiner, seidiger Risspilz mit erdfarbenen Lamellen, häufig an Waldwegen. Es gibt eine weiße und eine lila Form, beide reich an Muskarin.
features:
  cap: 1–4 cm, seidig weiß oder lila; kegelig, dann ausgebreitet mit oft ockerfarbenem Buckel.
  gills: Gedrängt und schmal angewachsen, blassgrau, dann erdbraun.
  stem: 2–6 cm, schlank und seidig, mit flüchtigem Haarschleier, ohne Ring.
  sporePrint: Tabakbraun.
  flesh: Weißlich, unveränderlich. Geruch erdig-spermatisch.
habitat: Gesellig auf nacktem Boden an Wegen und Gräben in Laub- und Nadelwäldern und Parks.
toxicity:
  effect: Muskarin verursacht Schweißausbrüche, Speichelfluss, Sehstörungen, Erbrechen, langsamen Puls und Atemnot. Schwere Fälle brauchen in der Klinik ein Gegenmittel.
  onset: Meist nach 15 Minuten bis 2 Stunden.
lookAlikes:
  laccaria-amethystina: Die lila Form des Erdblättrigen Risspilzes hat einen seidigen, gebuckelten Hut, gedrängte erdbraune Lamellen und braune Sporen. Der Violette Lacktrichterling hat dicke, entfernte violette Lamellen und weiße Sporen.
  marasmius-oreades: Der Erdblättrige Risspilz hat einen seidigen Hut, gedrängte, bräunende Lamellen und einen brüchigen Stiel. Der Nelkenschwindling hat einen glatten, ledergelben Hut, entfernte cremefarbene Lamellen, weiße Sporen und einen zähen Stiel.
  psilocybe-semilanceata: Der Erdblättrige Risspilz ist trocken und seidig, hat erdbraune Lamellen und wächst bei Bäumen. Der Spitzkegelige Kahlkopf ist feucht klebrig, hat purpurschwarze Lamellen und wächst im Grünland. Beide sind giftig.
  agaricus-campestris: Der Erdblättrige Risspilz ist zierlich, mit gebuckeltem Hut, angewachsenen erdfarbenen Lamellen und ohne Ring. Ein kleiner Wiesenchampignon ist dickfleischig, mit freien rosa Lamellen und Ring.
