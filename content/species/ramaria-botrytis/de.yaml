description: Eine schwere weiße Koralle mit kurzen weinroten Spitzen, wie ein errötender Blumenkohl. In weiten Teilen Europas geht sie zurück.
features:
  cap: Büschel von 8–20 cm aus dicken weißlichen Ästen mit rosa bis weinroten Spitzen, im Alter ganz ockerfarben.
  gills: Keine; die Sporen reifen auf den glatten Ästen.
  stem: Massiger weißer Strunk, 3–6 cm dick.
  sporePrint: Blassgelb bis ocker.
  flesh: Weiß, fest und unveränderlich; Geruch schwach fruchtig.
habitat: Auf dem Boden in alten Buchen- und Eichenwäldern; im westlichen Nordamerika auch unter Nadelbäumen.
toxicity:
  effect: Wirkt bei manchen Menschen abführend und kann Arsen anreichern.
  onset: Innerhalb weniger Stunden.
lookAlikes:
  ramaria-formosa: Die Dreifarbige Koralle hat rosa Äste mit gelben Spitzen. Der Hahnenkamm hat weiße Äste mit weinroten Spitzen. Alt sind beide ockerfarben und mit bloßem Auge nicht zu trennen.
