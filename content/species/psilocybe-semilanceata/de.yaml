description: Ein kleiner, spitzhütiger Wiesenpilz, der das Halluzinogen Psilocybin enthält. Sein Besitz ist in vielen Ländern verboten, und tödliche kleine braune Arten sehen ihm ähnlich.
features:
  cap: 5–25 mm, spitzkegelig mit Papille; feucht olivbraun und klebrig, trocken strohgelb.
  gills: Schmal angewachsen, graubraun, dann purpurschwarz mit heller Schneide.
  stem: 4–10 cm, sehr dünn, wellig und biegsam, cremefarben, ohne Ring.
  sporePrint: Dunkel purpurbraun.
  flesh: Sehr dünn und blass, an der Stielbasis manchmal blauend. Geruch muffig.
habitat: Auf feuchten, mageren Weiden, an abgestorbenen Graswurzeln.
toxicity:
  effect: Psilocybin verursacht Halluzinationen, Panik, Übelkeit und Herzrasen; es drohen Unfälle und Psychosen. Kinder können Fieber und Krampfanfälle bekommen.
  onset: Meist nach 15 Minuten bis 1 Stunde; die Wirkung hält 6 Stunden oder länger an.
lookAlikes: {}
