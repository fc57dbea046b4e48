description: Ein weißer Verwandter des Grünen Knollenblätterpilzes, der im Frühjahr erscheint, wenn kaum jemand mit ihm rechnet. Er wächst vor allem im Mittelmeerraum und ist nördlich der Alpen selten.
features:
  cap: 4–10 cm, seidig weiß, in der Mitte manchmal ocker; halbkugelig, dann flach, Rand ungerieft.
  gills: Stets weiß, gedrängt und frei.
  stem: 7–12 cm, weiß und fast glatt, mit dünnem, hängendem Ring und einer Knolle in anliegender Scheide.
  sporePrint: Weiß.
  flesh: Weiß, unveränderlich. Jung fast geruchlos.
habitat: In warmen Eichen-, Kastanien- und Kiefernmischwäldern, oft halb im Sandboden verborgen.
toxicity:
  effect: Enthält dieselben leberzerstörenden Amatoxine wie der Grüne Knollenblätterpilz. Ein Pilz kann töten, auch gegart.
  onset: Meist 6–24 Stunden bis zu schwerem Brechdurchfall; binnen Tagen folgt Leberversagen. Wähle den Notruf, ohne auf Symptome zu warten.
lookAlikes:
  agaricus-arvensis: Der Frühlings-Knollenblätterpilz hat weiße Lamellen und Sporen und eine bescheidete Knolle. Der Schafchampignon riecht nach Anis und hat keine Scheide; seine blassen Lamellen reifen dunkelbraun.
  lycoperdon-perlatum: Das Ei des Frühlings-Knollenblätterpilzes ist glatt und zeigt im Längsschnitt die Anlage von Hut, Lamellen und Stiel. Der Flaschenstäubling ist feinstachelig und hat innen keinen solchen Umriss.
