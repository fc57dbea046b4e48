description: Ein zerbrechlicher Täubling mit glänzend kirschrotem Hut über schneeweißen Lamellen und weißem Stiel. Viele rote Verwandte sind ohne Mikroskop nicht zu unterscheiden.
features:
  cap: 3–10 cm, scharlach- bis kirschrot, feucht klebrig; Haut fast bis zur Mitte abziehbar.
  gills: Weiß, splitternd, schmal angewachsen bis frei.
  stem: 4–9 cm, reinweiß und leicht brechend. Ohne Ring und Scheide.
  sporePrint: Weiß.
  flesh: Weiß, unter der Huthaut rosa, mürbe. Riecht schwach obstartig.
habitat: In nassen, sauren Kiefern- und Fichtenwäldern, oft im Torfmoos.
toxicity:
  effect: Reizende Sesquiterpene verursachen Erbrechen, Koliken und Durchfall.
  onset: Meist nach 30 Minuten bis 3 Stunden.
lookAlikes:
  amanita-muscaria: Der Speitäubling hat einen kahlen Stiel, der wie Kreide bricht. Ein Fliegenpilz ohne Flocken hat immer noch einen faserigen Stiel mit Ring und warziger Knolle. Beide sind giftig.
