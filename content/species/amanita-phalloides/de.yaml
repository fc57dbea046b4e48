description: Die Ursache der meisten tödlichen Pilzvergiftungen weltweit. Kennzeichen sind weiße Lamellen, ein hängender Ring und eine sackartige Scheide an der Stielbasis, die oft im Boden verborgen bleibt.
features:
  cap: 5–15 cm, oliv bis gelbgrün oder bronzefarben, fein radial gefasert, manchmal reinweiß. Meist kahl, Rand ungerieft. Jung in einem weißen Ei eingeschlossen.
  gills: In jedem Alter weiß, gedrängt und frei.
  stem: 7–15 cm, weißlich, blass oliv genattert. Hängender Ring, der abfallen kann; Knolle in einer lappigen weißen Scheide (Volva).
  sporePrint: Weiß.
  flesh: Weiß, unveränderlich. Riecht schwach nach Kunsthonig, alt widerlich süß.
habitat: Bei Eichen, Buchen und anderen Laubbäumen in Wäldern, Parks und Gärten, seltener bei Nadelbäumen. Nach Nordamerika und auf die Südhalbkugel verschleppt; in Kalifornien auch den Winter über.
toxicity:
  effect: Amatoxine zerstören die Leber und schädigen die Nieren. Ein halber Hut kann einen Erwachsenen töten; Kochen, Trocknen oder Einfrieren beseitigt das Gift nicht.
  onset: Heftige Brechdurchfälle meist nach 6–24 Stunden. Auf eine trügerische Besserung folgt am zweiten bis vierten Tag Leberversagen. Wähle den Notruf, ohne auf Symptome zu warten.
lookAlikes:
  agaricus-campestris: Der Grüne Knollenblätterpilz behält weiße Lamellen, hat weißes Sporenpulver und eine Scheide; er kann weiß sein und in Baumnähe im Rasen stehen. Der Wiesenchampignon hat rosa, dann schokoladenbraune Lamellen, braunes Sporenpulver und keine Scheide.
