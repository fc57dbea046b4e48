description: Ein kleiner, schuppiger Pilz mit weinrötlichen Tönen, der dieselben Gifte wie der Grüne Knollenblätterpilz enthält. Er wächst in Siedlungsnähe und wird für einen jungen Parasol oder einen Wiesenpilz gehalten.
features:
  cap: 2–7 cm, weißlich mit konzentrischen weinbraunen Schüppchen um eine dunklere Mitte.
  gills: Weiß bis creme, gedrängt und frei.
  stem: 2–5 cm, rosalich, unter einer wolligen Ringzone dunkel schuppig gegürtelt. Kein verschiebbarer Ring, keine Scheide.
  sporePrint: Weiß.
  flesh: Weiß, im Stiel rosa überhaucht. Riecht schwach nach unreifem Obst.
habitat: In Rasen, Parks, Gärten, Dünen und an Waldrändern, vor allem in warmen Gegenden.
toxicity:
  effect: Amatoxine zerstören die Leber und überstehen das Kochen. Wenige der kleinen Hüte können töten.
  onset: Brechdurchfall meist nach 6–24 Stunden, Leberversagen zwei bis vier Tage später. Wähle den Notruf, ohne auf Symptome zu warten.
lookAlikes:
  marasmius-oreades: Der Fleischbraune Giftschirmling hat einen schuppigen Hut, gedrängte Lamellen und Schuppengürtel am Stiel. Der Nelkenschwindling hat einen glatten Hut, entfernte Lamellen und einen kahlen, zähen Stiel. Beide können im selben Rasen stehen.
  tricholoma-terreum: Der Fleischbraune Giftschirmling hat weinbraune Schüppchen, freie weiße Lamellen und einen gegürtelten Stiel. Der Gemeine Erdritterling hat einen filzigen grauen Hut, ausgebuchtete grauliche Lamellen und einen glatten weißen Stiel.
  agaricus-campestris: Der Fleischbraune Giftschirmling hat weiße Lamellen und Sporen sowie weinbraune Schüppchen an Hut und Stiel. Der Wiesenchampignon hat rosa, dann dunkelbraune Lamellen und braune Sporen.
