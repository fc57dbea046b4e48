description: Ein winziger Waldschirmling mit kastanienbraunen Schüppchen an Hut und Stiel. Berichten zufolge enthält er dieselben Gifte wie der Grüne Knollenblätterpilz.
features:
  cap: 2–4 cm, glockig, dann flach, mit kastanienbraunen Schüppchen auf creme- bis ockerfarbenem Grund.
  gills: Weiß bis creme, frei oder fast frei, im Alter rostfleckig.
  stem: 3–6 cm, schlank, unter einer undeutlichen Ringzone orangebraun geschuppt.
  sporePrint: Weiß.
  flesh: Dünn, im Hut creme, im Stiel orangebraun. Riecht süßlich-muffig.
habitat: Einzeln oder in kleinen Gruppen auf nährstoffreichem Waldboden, oft an Wegen.
toxicity:
  effect: Gilt wegen Amatoxinen als tödlich; sie zerstören die Leber und werden durch Kochen nicht beseitigt.
  onset: Eine Amatoxinvergiftung beginnt meist nach 6–24 Stunden, Leberversagen folgt Tage später. Wähle den Notruf, ohne auf Symptome zu warten.
lookAlikes:
  lepiota-cristata: Der Kastanienbraune Schirmling hat einen schuppigen Stiel ohne echten Ring. Der Stinkschirmling hat einen weißeren Hut, einen glatten Stiel mit kleinem Ring und riecht nach Gummi. Beide sind giftig.
  macrolepiota-procera: Der Kastanienbraune Schirmling wird höchstens 4 cm breit und hat keinen echten Ring. Der Parasol ist schon geschlossen viel höher und hat einen dicken, verschiebbaren Ring.
