description: Ein runzeliger brauner Fingerhut auf langem, zerbrechlichem Stiel. Die Art erscheint kurz vor den echten Morcheln in denselben Auwäldern.
features:
  cap: 2–5 cm hoch, glockig, gelbbraun, nur an der Stielspitze angewachsen.
  gills: Keine; die Sporen reifen auf den Längsrunzeln des Hutes.
  stem: 6–15 cm, cremefarben, schwach kleiig gebändert; wattig ausgestopft, erst im Alter hohl.
  sporePrint: Gelb.
  flesh: Dünn, wachsartig und sehr zerbrechlich; Geruch schwach.
habitat: Feuchte, nährstoffreiche Böden an Flüssen, unter Pappel, Espe, Esche und Weißdorn.
toxicity:
  effect: Kann auch gegart Brechdurchfälle und Koordinationsstörungen auslösen. Wie häufig, ist umstritten; das Gift ist unbekannt.
  onset: Meist nach 2–6 Stunden; Gangstörungen können nach 12 Stunden oder später auftreten.
lookAlikes: {}
