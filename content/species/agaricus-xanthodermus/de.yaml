description: Ein giftiger Verwandter des Wiesenchampignons und eine der häufigsten Ursachen von Pilzvergiftungen. Seine äußerste Stielbasis wird im Schnitt sofort chromgelb.
features:
  cap: 5–15 cm, kalkweiß bis graulich, jung oft oben abgeflacht. Wird beim Reiben leuchtend gelb, später bräunlich.
  gills: Frei und gedrängt; blass, dann rosa, zuletzt schokoladenbraun.
  stem: 6–15 cm, weiß und glatt, mit großem, dickrandigem Ring und kleiner Knolle. Ohne Scheide.
  sporePrint: Schokoladenbraun.
  flesh: Weiß, in der Stielbasis chromgelb. Riecht nach Tinte oder Karbol, manchmal nur schwach.
habitat: In Gruppen und Ringen in Gärten, Parks, Hecken, Wiesen und lichten Wäldern.
toxicity:
  effect: Phenol und verwandte Stoffe verursachen Bauchkrämpfe, Erbrechen, Durchfall und Schweißausbrüche, auch nach dem Garen.
  onset: Meist nach 15 Minuten bis 4 Stunden.
lookAlikes: {}
