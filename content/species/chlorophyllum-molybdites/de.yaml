description: Ein großer weißer Rasenpilz, dessen Sporen grün ausreifen. In Nordamerika verursacht er mehr Vergiftungen als jede andere Art.
features:
  cap: 8–30 cm, weiß, erst kugelig, dann flach, mit hellbraunen, zur Mitte gehäuften Schuppen.
  gills: Frei und gedrängt; lange weiß, erst reif graugrün.
  stem: 8–25 cm, glatt, weiß bis bräunlich, mit dickem, oft verschiebbarem Doppelring. Nicht genattert.
  sporePrint: Trüb grün.
  flesh: Weiß, im Stiel manchmal rotbraun anlaufend. Fast geruchlos.
habitat: In Ringen auf Rasen, Sportplätzen und Weiden warmer Gebiete, nach Regen oder Bewässerung.
toxicity:
  effect: Das giftige Eiweiß Molybdophyllysin gilt als Ursache des heftigen Erbrechens und teils blutigen Durchfalls. Der Flüssigkeitsverlust kann zum Schock führen, vor allem bei Kindern.
  onset: Meist nach 30 Minuten bis 3 Stunden.
lookAlikes:
  chlorophyllum-rhacodes: Der Grünsporige Riesenschirmling hat grünes, der Safranschirmling weißes Sporenpulver. Beide haben ungenatterte Stiele und können röten; junge Exemplare sind nicht zuverlässig zu trennen.
  agaricus-campestris: Der Grünsporige Riesenschirmling ist hoch und schuppig, mit weißen, dann grünlichen Lamellen und grünen Sporen. Der Wiesenchampignon ist gedrungen, mit rosa, dann schokoladenbraunen Lamellen und braunen Sporen.
  coprinus-comatus: Ein junger Grünsporiger Riesenschirmling hat einen kugeligen Hut, der flach aufschirmt und nie zerfließt. Der Schopftintling hat einen hohen, walzigen Hut, dessen Lamellen rosa werden und zu schwarzer Tinte zerfließen.
  agaricus-arvensis: Der Grünsporige Riesenschirmling hat bräunliche Hutschuppen und reif graugrüne Lamellen. Der Schafchampignon hat einen fast glatten Hut, Anisgeruch und reif dunkelbraune Lamellen.
