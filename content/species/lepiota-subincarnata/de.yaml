description: Ein kleiner, rosalicher Schirmling der Gärten und Parks, der in Europa und Nordamerika Todesfälle verursacht hat. Er wächst dort, wo Kinder und Hunde spielen.
features:
  cap: 2–6 cm, samtig rosabraun, auf cremefarbenem Grund feinschuppig aufreißend.
  gills: Weiß bis creme, gedrängt und frei.
  stem: 3–6 cm, creme bis rosalich, unter einer undeutlichen Ringzone wollig rosabraun gegürtelt.
  sporePrint: Weiß.
  flesh: Weiß, im Stiel rosalich. Riecht süßlich-fruchtig.
habitat: In Rasen, Beeten, Mulch und Wäldern auf nährstoffreichem Boden.
toxicity:
  effect: Enthält Amatoxine in ähnlicher Konzentration wie der Grüne Knollenblätterpilz. Sie zerstören die Leber, ob gegart oder roh.
  onset: Brechdurchfall meist nach 6–24 Stunden, dann eine trügerische Besserung, bevor die Leber versagt. Wähle den Notruf, ohne auf Symptome zu warten.
lookAlikes:
  marasmius-oreades: Der Fleischrosa Giftschirmling hat einen feinschuppigen, rosalichen Hut, gedrängte Lamellen und einen gegürtelten Stiel. Der Nelkenschwindling hat einen glatten, ledergelben Hut, entfernte Lamellen und einen kahlen, zähen Stiel. Beide können durcheinander wachsen.
  agaricus-campestris: Der Fleischrosa Giftschirmling hat weiße Lamellen und Sporen und einen feinschuppigen, rosalichen Hut. Der Wiesenchampignon hat rosa, dann schokoladenbraune Lamellen und braune Sporen.
