description: Ein zarter, zitronengelber Tropenpilz, der mit Blumenerde verbreitet wird. Er erscheint neben Zimmerpflanzen, in Reichweite von Kleinkindern und Haustieren.
features:
  cap: 2–6 cm, leuchtend gelb, eiförmig, dann glockig, mehlig-flockig, Rand faltig gerieft.
  gills: Blassgelb, dünn und frei.
  stem: 3–9 cm, gelb und bepudert, unten keulig, mit kleinem, zartem Ring.
  sporePrint: Weiß.
  flesh: Sehr dünn, blassgelb. Fast geruchlos.
habitat: Ganzjährig in Blumentöpfen und Gewächshäusern; in warmen Gebieten auch im Freien auf Mulch und Rasen.
toxicity:
  effect: Kann Bauchschmerzen, Erbrechen und Durchfall verursachen. Der Giftstoff ist unbekannt.
  onset: Kaum dokumentiert; mit Magen-Darm-Beschwerden ist binnen weniger Stunden zu rechnen.
lookAlikes:
  lepiota-subincarnata: Der Gelbe Faltenschirmling ist gelb und mehlig, mit faltigem Rand, blasst aber im Alter aus. Der Fleischrosa Giftschirmling, der ebenfalls in Beeten und Kübeln wächst, hat rosabraune Schüppchen und einen ungerieften Rand.
