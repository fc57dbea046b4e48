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
  onset: Heftige Brechdurchfälle meist nach 6–24 Stunden, gelegentlich früher oder später. Auf eine trügerische Besserung folgt am zweiten bis vierten Tag Leberversagen. Wähle den Notruf, ohne auf Symptome zu warten.
lookAlikes:
  agaricus-campestris: Der Grüne Knollenblätterpilz behält weiße Lamellen, hat weißes Sporenpulver und eine Scheide; er kann weiß sein und in Baumnähe im Rasen stehen. Der Wiesenchampignon hat rosa, dann schokoladenbraune Lamellen, braunes Sporenpulver und keine Scheide.
  agaricus-arvensis: Blasse Grüne Knollenblätterpilze haben weiße Lamellen, weißes Sporenpulver und eine Scheide. Der Schafchampignon hat keine Scheide, riecht nach Anis und sport dunkelbraun, doch jung sind seine Lamellen fast weiß.
  russula-virescens: Der Grüne Knollenblätterpilz hat einen glatten, gefaserten Hut und einen faserigen Stiel mit Ring und Scheide. Der Grüngefelderte Täubling hat einen matten, felderigen Hut und einen kahlen Stiel, der wie Kreide bricht. Beim Abschneiden bleibt die Scheide unbemerkt im Boden.
  russula-cyanoxantha: Der Grüne Knollenblätterpilz hat freie Lamellen und einen faserigen Stiel mit Ring und bescheideter Knolle. Grüne Formen des Frauentäublings haben angewachsene Lamellen und einen glatt brechenden Stiel ohne Ring, Knolle und Scheide.
  volvariella-volvacea: Beide stecken in einer Scheide. Der Grüne Knollenblätterpilz hat einen Ring, weiße Lamellen und weiße Sporen; der Reisstrohpilz ist ringlos, Lamellen und Sporen werden rosa. Geschlossene Exemplare sind fast gleich, und die Verwechslung hat viele Menschen getötet.
  amanita-citrina: Der Grüne Knollenblätterpilz hat einen gefaserten, meist kahlen Hut, eine lappige Scheide und riecht süßlich. Der Gelbe Knollenblätterpilz trägt flache Hüllreste, hat eine runde, gerandete Knolle und riecht nach rohen Kartoffeln.
  amanita-caesarea: Der Grüne Knollenblätterpilz hat weiße Lamellen und einen weißlichen Stiel; beim Kaiserling sind Lamellen, Ring und Stiel goldgelb. Geschlossene Eier beider Arten sehen von außen gleich aus.
  tricholoma-equestre: Der Grüne Knollenblätterpilz hat freie weiße Lamellen, Ring und Scheide. Der Grünling hat ausgebuchtete, leuchtend gelbe Lamellen und einen kahlen Stiel. Beide haben Todesfälle verursacht.
  tricholoma-portentosum: Beide haben einen radial gefaserten Hut. Der Grüne Knollenblätterpilz hat freie Lamellen, Ring und Scheide; der Schwarzfaserige Ritterling hat ausgebuchtete, gelblich getönte Lamellen und weder Ring noch Scheide.
  amanita-fulva: Beide stecken in einer Scheide. Der Grüne Knollenblätterpilz hat einen ungerieften Hutrand und einen Ring, doch der Ring kann fehlen und der Hut bronzebraun sein. Der Rotbraune Scheidenstreifling hat einen tief gerieften Rand und nie einen Ring.
