description: Ein gelbblättriger Ritterling sandiger Kiefernwälder, den ältere Bücher empfehlen und manche Märkte noch anbieten. Inzwischen wird er mit tödlichem Muskelzerfall in Frankreich, Polen und Litauen in Verbindung gebracht.
features:
  cap: 5–12 cm, gelb bis olivgelb mit bräunlicher Mitte, klebrig und oft voller Sand.
  gills: Leuchtend schwefelgelb, gedrängt und ausgebuchtet.
  stem: 4–10 cm, gelb und voll, ohne Ring, Schleier und Scheide.
  sporePrint: Weiß.
  flesh: Weißlich, unter der Haut gelb. Riecht nach Mehl.
habitat: Halb im nährstoffarmen Sandboden unter Kiefern; verwandte Formen wachsen bei Espen und Fichten.
toxicity:
  effect: Ein unbekanntes Gift kann Skelett- und Herzmuskulatur zersetzen, besonders nach wiederholten Mahlzeiten. Herz- oder Nierenversagen kann tödlich enden.
  onset: Schwäche, Muskelschmerzen, Schwitzen und dunkler Urin meist nach 1–3 Tagen, manchmal später. Wähle den Notruf, ohne auf Symptome zu warten.
lookAlikes:
  tricholoma-portentosum: Der Grünling hat einen gelben Hut und Stiel und leuchtend gelbe Lamellen. Der Schwarzfaserige Ritterling derselben Kiefernwälder hat einen dunkelgrauen, gefaserten Hut; Lamellen und Stiel sind weiß und nur gelblich getönt.
