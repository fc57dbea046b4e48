description: Das sommerliche Gegenstück zum Austernseitling, heller, dünner und deutlicher gestielt. Im Alter und beim Trocknen gilben die Ränder.
features:
  cap: 4–12 cm, fächer- bis lungenförmig, glatt, cremefarben bis hell graubeige.
  gills: Gedrängt, weiß bis cremefarben, am Stiel herablaufend.
  stem: 1–4 cm, weiß, exzentrisch oder seitlich; ohne Ring.
  sporePrint: Weiß bis blass lilagrau.
  flesh: Weiß und elastisch, über dem Stiel am dicksten; riecht oft schwach nach Anis.
habitat: Dachziegelig an toten Buchen, Birken und Espen; im westlichen Nordamerika auch an Nadelholz.
lookAlikes:
  pleurocybella-porrigens: Der Ohrförmige Seitling ist reinweiß, fast durchscheinend und stiellos und wächst an morschem Nadelholz. Der Lungenseitling ist cremefarben, fleischiger und kurz gestielt. Das Holz allein unterscheidet sie nicht, denn auch der Lungenseitling wächst manchmal an Nadelholz.
  pleurotus-ostreatus: Der Lungenseitling ist cremefarben und dünn, gilbt im Alter und wächst im Sommer. Der Austernseitling ist grau bis braun und dick und wächst in der kalten Jahreszeit.
  omphalotus-illudens: Der Leuchtende Ölbaumpilz hat orange Lamellen, oranges Fleisch und lange Stiele. Der Lungenseitling hat weißliche Lamellen, weißes Fleisch und einen kurzen seitlichen Stiel.
