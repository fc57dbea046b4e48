description: Ein kreideweißer Waldtrichterling mit hohem Muskaringehalt. Lamellen und Sporen können rosa getönt sein; Rosa beweist also nicht, dass ein Fund ein Mehlräsling ist.
features:
  cap: 3–10 cm, gewölbt, dann flach oder leicht vertieft, auf fleischbräunlichem Grund weiß bereift; Rand alt wellig.
  gills: Gedrängt, weißlich, dann creme mit Rosaton; breit angewachsen oder kurz herablaufend.
  stem: 3–8 cm, weißlich bis beige und faserig, ohne Ring. Weißer Filz verbindet die Basis mit dem Laub.
  sporePrint: Weißlich bis creme, oft rosa oder ocker getönt.
  flesh: Weiß, wässrig und elastisch. Riecht süßlich oder ranzig, manchmal mehlig.
habitat: In Ringen und Büscheln in der Streu von Laub- und Nadelwäldern, manchmal auf Gartenkompost.
toxicity:
  effect: Muskarin verursacht Schweißausbrüche, Speichelfluss, Erbrechen, langsamen Puls und Atemnot. Große Mengen können lebensgefährlich sein; Kliniken haben ein Gegenmittel.
  onset: Meist nach 15 Minuten bis 2 Stunden. Wähle sofort den Notruf.
lookAlikes:
  clitopilus-prunulus: Der Bleiweiße Trichterling hat elastisches Fleisch und kaum herablaufende Lamellen. Der Mehlräsling hat mürbes Fleisch und weit herablaufende Lamellen. Beide wachsen in denselben Wäldern, können mehlig riechen und rosa sporen; Gewissheit gibt nur das Mikroskop.
  hygrophorus-eburneus: Der Bleiweiße Trichterling ist trocken und hat dünne, gedrängte Lamellen. Der Elfenbeinschneckling unter denselben Buchen ist feucht schleimig und hat dicke, entfernte Lamellen.
