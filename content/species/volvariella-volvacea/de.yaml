description: Ein tropischer, rosasporiger Pilz, der in Asien auf Reisstroh angebaut wird. Menschen, die ihn von dort kannten, sind in Europa, Nordamerika und Australien an jungen Knollenblätterpilzen gestorben.
features:
  cap: 5–12 cm, graubraun, dunkel seidig gestreift; erst eiförmig, dann glockig.
  gills: Frei und gedrängt, erst weiß, dann rosa.
  stem: 5–12 cm, weißlich, ringlos, in großer graubrauner Scheide.
  sporePrint: Lachsrosa.
  flesh: Weiß und weich, unveränderlich. Riecht schwach erdig.
habitat: Auf warmem, verrottendem Stroh, Kompost und Häckselhaufen; in gemäßigten Breiten im Freien selten.
toxicity:
  effect: Roh oder ungenügend gegart enthält er Volvatoxin, ein hitzeempfindliches Eiweiß, das Zellen schädigt und Magen-Darm-Beschwerden auslösen kann.
  onset: Meist binnen weniger Stunden. Beschwerden nach 6 Stunden oder später können eine Knollenblätterpilzvergiftung anzeigen und sind ein Notfall. Ein früher Beginn schließt das nicht aus; ruf deshalb immer den Giftnotruf an.
lookAlikes: {}
