description: Ein kräftiger weißer Knollenblätterpilz der Pazifikküste, der im Winter und Frühling erscheint. Er gleicht anderen hellen Frühjahrswulstlingen und ist auch für Kenner eine tödliche Gefahr.
features:
  cap: 5–12 cm, weiß, in der Mitte oft ocker oder rosalich; glatt, Rand in der Regel ungerieft.
  gills: Weiß, gedrängt, frei oder schmal angeheftet.
  stem: 8–20 cm, weiß, mit dünnem, zusammenfallendem oder schwindendem Ring und einer Knolle in dünner weißer Scheide.
  sporePrint: Weiß.
  flesh: Weiß, unveränderlich. Anfangs fast geruchlos, später fischig oder chlorartig.
habitat: In Kalifornien und Niederkalifornien bei immergrünen Eichen; weiter nördlich bei Eichen und Haseln, oft in Flussnähe.
toxicity:
  effect: Hitzebeständige Amatoxine verursachen Leber- und Nierenversagen, das trotz Intensivbehandlung tödlich enden kann.
  onset: Brechdurchfall meist nach 6–24 Stunden; er lässt nach, während der Leberschaden fortschreitet. Wähle den Notruf, ohne auf Symptome zu warten.
lookAlikes:
  agaricus-arvensis: Amanita ocreata hat weiße Sporen, einen dünnen Ring und eine verborgene Scheide. Der Schafchampignon hat dunkelbraune Sporen, einen dicken Zahnradring, Anisgeruch und keine Scheide.
  agaricus-bisporus: Amanita ocreata behält weiße Lamellen und steckt in einer Scheide. Der Zuchtchampignon hat erst rosa, dann dunkelbraune Lamellen und keine Scheide.
  calvatia-gigantea: Im Längsschnitt zeigt das Ei von Amanita ocreata den Umriss von Hut, Lamellen und Stiel. Ein junger Riesenbovist ist innen strukturlos.
