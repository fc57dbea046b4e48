description: Ein großer, schmutzig weißer Täubling, der Nadeln und Erde zu Hügeln aufwirft. Er ist ein Hauptwirt des Parasiten, der die orangen Hummerpilze bildet.
features:
  cap: 7–25 cm, weiß mit bräunlichen Flecken, trocken, in der Mitte vertieft und meist mit Streu bedeckt.
  gills: Weiß bis creme, manchmal blaugrün getönt, gedrängt, kurz herablaufend. Ohne Milch.
  stem: 3–8 cm, dick und weiß, bricht wie Kreide. Ohne Ring und Scheide.
  sporePrint: Weiß bis blass creme.
  flesh: Weiß, hart und spröde, weder rötend noch schwärzend. Geruch schwach.
habitat: Halb im Boden verborgen in Nadel- und Mischwäldern Nordamerikas, am häufigsten im Westen.
lookAlikes:
  russula-subnigricans: Russula brevipes hat gedrängte Lamellen und weiß bleibendes Fleisch. Russula subnigricans hat einen graueren Hut, dicke, entfernte Lamellen und langsam rötendes Fleisch.
  tricholoma-murrillianum: Russula brevipes ist ringlos, bricht wie Kreide und riecht kaum. Tricholoma murrillianum hat einen aufsteigenden Ring, faseriges Fleisch und Zimtgeruch.
