description: Ein grauer, büschelig wachsender Tintling, der binnen Tagen schwarz zerfließt. Er blockiert den Abbau von Alkohol, selbst wenn dieser erst Tage später getrunken wird.
features:
  cap: 3–7 cm, grau bis graubraun, eiförmig, dann glockig, längsfaltig, nur am Scheitel feinschuppig.
  gills: Sehr gedrängt und frei; weißlich, dann grau und schwarz, tintig zerfließend.
  stem: 6–15 cm, weiß und hohl, mit einem Wulst nahe der Basis, aber ohne echten Ring.
  sporePrint: Schwarz.
  flesh: Dünn, weißlich bis grau. Fast geruchlos.
habitat: Büschelig an vergrabenem Holz und Stümpfen in Gärten, an Wegrändern und in Laubwäldern.
toxicity:
  effect: Coprin führt mit Alkohol zu Hautrötung, Herzrasen, Erbrechen und mitunter zum Kollaps. Besonders gefährlich ist das für Herzkranke.
  onset: Minuten bis wenige Stunden nach Alkohol, bis zu 5 Tage nach der Mahlzeit. Auch zuvor getrunkener Alkohol kann die Reaktion auslösen.
lookAlikes:
  coprinus-comatus: Der Faltentintling hat einen grauen, faltigen, fast glatten Hut und wächst in dichten Büscheln. Der Schopftintling hat einen hohen, weißen, walzigen Hut mit abstehenden Schuppen und einen losen Ring.
