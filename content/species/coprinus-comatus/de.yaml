description: Eine hohe weiße Walze mit aufgebogenen Schuppen, die aus Rasen und Wegrändern schießt. Binnen ein, zwei Tagen rollt sich der Hut von unten auf und tropft als schwarze Tinte ab.
features:
  cap: 5–15 cm hoch, walzig, weiß, mit abstehenden Schuppen und glattem, ockerfarbenem Scheitel.
  gills: Sehr gedrängt und frei; weiß, dann vom Rand her rosa und schwarz, zerfließend.
  stem: 10–25 cm, weiß und hohl, innen mit Markfaden; tief sitzender, schmaler, loser Ring.
  sporePrint: Schwarz.
  flesh: Weiß und weich, zersetzt sich nach dem Pflücken binnen Stunden. Geruch schwach.
habitat: Gesellig auf gestörtem, stickstoffreichem Boden wie Rasen, Straßenrändern und Waldwegen.
lookAlikes: {}
