description: Der häufigste kleine Schirmling, mit rotbrauner Mitte auf weißem Hut und stechendem Gummigeruch. Tödliche Verwandte lassen sich nur mit dem Mikroskop ausschließen.
features:
  cap: 2–5 cm, weiß, mit konzentrischen rotbraunen Schüppchen um eine glatte Mitte.
  gills: Weiß, gedrängt und frei.
  stem: 3–6 cm, glatt, weiß, unten rosabräunlich, mit kleinem, vergänglichem Ring.
  sporePrint: Weiß.
  flesh: Dünn und weiß. Riecht stechend nach Gummi oder Leuchtgas.
habitat: In Gruppen in Gärten, schattigen Rasen und an Waldwegen.
toxicity:
  effect: Kann Erbrechen und Durchfall verursachen; der Giftstoff ist unbekannt. Jeder Verzehr kleiner Schirmlinge gilt als mögliche Amatoxinvergiftung.
  onset: Magen-Darm-Beschwerden binnen weniger Stunden; eine Vergiftung durch tödliche Verwandte zeigt sich erst nach 6–24 Stunden.
lookAlikes:
  lepiota-brunneoincarnata: Der Stinkschirmling hat einen glatten Stiel mit kleinem Ring und riecht nach Gummi. Der Fleischbraune Giftschirmling hat dunkle Schuppengürtel am Stiel, weinrötliche Töne und schwachen Obstgeruch.
  macrolepiota-procera: Der Stinkschirmling ist klein, mit dünnem, glattem Stiel und vergänglichem Ring. Der Parasol wird breiter als 12 cm und hat einen genatterten Stiel mit dickem, verschiebbarem Ring.
