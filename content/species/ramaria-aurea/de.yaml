description: Eine dichte, goldgelbe Koralle auf kurzem weißlichem Strunk. Sie ist selten und ohne Mikroskop oft nicht von giftigen Korallen zu unterscheiden.
features:
  cap: Büschel von 8–15 cm aus gedrängten gold- bis orangegelben Ästen mit kurzen, gegabelten gelben Spitzen.
  gills: Keine; die Sporen reifen auf den glatten Ästen.
  stem: Fleischiger Strunk, 2–5 cm dick, unten weiß, oben gelb.
  sporePrint: Ocker.
  flesh: Weiß und wässrig marmoriert, unveränderlich; Geruch schwach.
habitat: Auf dem Boden unter Buchen, vor allem in Bergmischwäldern mit Tanne und Fichte.
toxicity:
  effect: Gelbe Korallen können abführend wirken, besonders im Alter.
  onset: Innerhalb weniger Stunden.
lookAlikes:
  ramaria-formosa: Die Dreifarbige Koralle hat lachsrosa Äste mit zitronengelben Spitzen, die Goldgelbe Koralle ist durchgehend gelb. Beide verblassen zu Ocker und sind dann im Wald nicht mehr zu trennen.
