description: Ein großer, fester, heller Pilz, dessen gelbliche Lamellen lachsrosa reifen. Er verursacht viele schwere Magen-Darm-Vergiftungen in Süd- und Mitteleuropa.
features:
  cap: 6–20 cm, elfenbein bis grauocker, fein seidig, stumpf gebuckelt, mit welligem Rand.
  gills: Ausgebuchtet und ziemlich entfernt; blassgelb, dann lachsrosa.
  stem: 5–15 cm, weiß und kräftig, Basis oft verdickt, ohne Ring und Scheide.
  sporePrint: Lachsrosa bis bräunlich rosa.
  flesh: Weiß und fest, unveränderlich. Riecht mehlig, später ranzig.
habitat: In lichten Eichen- und Buchenwäldern und Parks auf Lehm oder Kalk; gelegentlich schon im Frühjahr.
toxicity:
  effect: Ein unbekanntes Gift verursacht heftige, teils tagelange Brechdurchfälle und Kopfschmerzen. Der Flüssigkeitsverlust kann für Kinder und Geschwächte lebensgefährlich sein.
  onset: Meist nach 30 Minuten bis 4 Stunden.
lookAlikes:
  lepista-nuda: Beide sporen rosalich. Der Riesenrötling hat gelbliche bis lachsrosa Lamellen, einen weißen Stiel und Mehlgeruch; ein ausgeblasster Violetter Rötelritterling zeigt noch Lila an Lamellen und Stiel und riecht parfümiert.
