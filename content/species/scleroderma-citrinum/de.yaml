description: Eine harte, schuppige Knolle, die wie eine Kartoffel auf dem Boden liegt. Ihr Inneres wird schon jung und fest violettschwarz.
features:
  cap: Knolle von 3–10 cm mit dicker, ledriger, ockergelber und grob schuppig gefelderter Schale.
  gills: Keine; das Innere ist nur kurz weißlich, bald violettschwarz mit feinen hellen Adern und zuletzt pulverig.
  stem: Fehlt; mit wurzelartigen Myzelsträngen im Boden verankert.
  sporePrint: Sporenmasse violettschwarz bis dunkel olivbraun.
  flesh: Die Schale ist 2–5 mm dick und läuft im Schnitt oft rosa an; Geruch stechend metallisch oder gummiartig.
habitat: Auf sauren Sand- und Torfböden in Wäldern und Heiden, besonders an Böschungen und Wegen.
toxicity:
  effect: Unbekannte Gifte verursachen Erbrechen, Bauchschmerzen und Ohnmacht, manchmal auch vorübergehende Sehstörungen bis zum Sehverlust.
  onset: Nach 30 Minuten bis 3 Stunden.
lookAlikes: {}
