description: Meist riecht man sie, bevor man sie sieht; sie streckt sich binnen Stunden aus einem gallertigen Hexenei. Fliegen tragen den stinkenden Schleim samt Sporen davon.
features:
  cap: 3–5 cm hoch, fingerhutförmig, mit olivgrünem Schleim über weißen Waben.
  gills: Keine; die Sporen stecken im Schleim.
  stem: 10–20 cm, weiß, schwammig und hohl, aus einer gallertigen Hülle aufsteigend.
  sporePrint: Kein Abdruck; der Sporenschleim ist dunkeloliv.
  flesh: Zerbrechlich und porös; das Hexenei riecht nach Rettich, der reife Pilz nach Aas.
habitat: Humusreiche Wälder und Gärten, nahe morschen Stümpfen und vergrabenem Holz.
lookAlikes:
  amanita-phalloides: Das Ei des Grünen Knollenblätterpilzes zeigt im Längsschnitt einen hellen Hut mit Lamellen und keine Gallerte. Das Hexenei der Stinkmorchel hat eine dicke Gallertschicht um einen dunkeloliven Kern.
  morchella-esculenta: Eine von Fliegen abgeweidete Stinkmorchel hat einen weißen Wabenhut, aber auch einen schwammigen Stiel, eine Hülle am Grund und Aasgeruch. Die Speisemorchel ist wachsartig und ockerfarben und hat keine Hülle.
