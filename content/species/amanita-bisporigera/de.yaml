description: Der häufigste tödliche weiße Knollenblätterpilz im Osten Nordamerikas. Er ist schlank und makellos weiß und erscheint oft im Rasen nahe Eichen. Mehrere fast gleiche Verwandte wie Amanita virosiformis sind ebenso tödlich.
features:
  cap: 3–10 cm, weiß oder in der Mitte blass ocker, glatt; erst eiförmig, dann flach, Rand ungerieft.
  gills: Auch alt weiß, gedrängt, frei oder kaum angeheftet.
  stem: 6–14 cm, weiß und oft feinflockig, mit dünner, hoch sitzender Manschette und runder Knolle in weißer Scheide.
  sporePrint: Weiß.
  flesh: Weiß, unveränderlich. Jung geruchlos, alt widerlich süßlich.
habitat: Einzeln oder in kleinen Gruppen in Eichen- und Mischwäldern und unter Gartenbäumen, von Ostkanada bis Mexiko.
toxicity:
  effect: Sehr reich an Amatoxinen, die Leber und Nieren zerstören und das Kochen überstehen. Ein Hut kann töten.
  onset: Krämpfe, Erbrechen und Durchfall meist nach 6–24 Stunden, dann eine Ruhephase, bevor die Leber versagt. Wähle den Notruf, ohne auf Symptome zu warten.
lookAlikes:
  agaricus-arvensis: Amanita bisporigera hat weiße Lamellen, weiße Sporen und eine Scheide. Der Schafchampignon hat einen Zahnradring und keine Scheide; seine anfangs fast weißen Lamellen werden schokoladenbraun.
  agaricus-bisporus: Amanita bisporigera ist schlank, mit weißen Lamellen und bescheideter Knolle. Der Zuchtchampignon ist gedrungen, mit rosa, dann dunkelbraunen Lamellen und ohne Scheide.
  volvariella-volvacea: Beide schlüpfen aus einer Scheide. Amanita bisporigera hat einen Ring und weiße Sporen; der Reisstrohpilz hat einen graubraunen Hut, keinen Ring und rosa Sporen. Geschlossene Exemplare sind nicht zuverlässig zu trennen.
  amanita-jacksonii: Beide beginnen als weiße Eier in denselben Eichenwäldern. Amanita bisporigera ist durchweg weiß; Amanita jacksonii hat einen rotorangen Hut, gelbe Lamellen und einen gelben Stiel.
  hygrophorus-eburneus: Amanita bisporigera hat freie, gedrängte Lamellen, Ring und Scheide. Der Elfenbeinschneckling hat entfernte, herablaufende Lamellen und einen schleimigen, ringlosen Stiel.
