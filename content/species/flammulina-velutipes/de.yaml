description: Büschel glänzender honigoranger Hüte auf dunklen, samtigen Stielen. Er übersteht völliges Durchfrieren und wächst bei jedem Tauwetter weiter.
features:
  cap: 2–8 cm, gewölbt bis flach, honiggelb mit rostbrauner Mitte, feucht schleimig.
  gills: Weiß bis blassgelb, breit und ziemlich entfernt stehend.
  stem: 3–8 cm, zäh, oben gelb, darunter samtig schwarzbraun; immer ohne Ring.
  sporePrint: Weiß.
  flesh: Dünn, elastisch und blassgelb; Geruch schwach.
habitat: An Stümpfen und toten Stämmen von Weide, Ulme, Esche und Pappel, besonders an Bachläufen.
toxicity:
  effect: Enthält Flammutoxin, ein hitzeempfindliches, zellschädigendes Eiweiß; rohe Pilze können Magen-Darm-Beschwerden auslösen.
  onset: Innerhalb weniger Stunden. Beschwerden nach 6 Stunden oder später deuten auf den Gifthäubling und sind ein Notfall. Ein früher Beginn schließt das nicht aus; ruf deshalb immer den Giftnotruf an.
lookAlikes:
  galerina-marginata: Der Gifthäubling hat einen silbrig überfaserten Stiel mit Ring oder Ringzone, bräunliche Lamellen und rostbraune Sporen. Der Samtfußrübling hat einen samtigen, ringlosen Stiel, helle Lamellen und weiße Sporen. Beide können im Winter am selben Stamm wachsen.
  hypholoma-fasciculare: Der Grünblättrige Schwefelkopf hat einen trockenen Hut, grünliche Lamellen, einen glatten gelben Stiel und purpurbraune Sporen. Der Samtfußrübling hat einen schleimigen Hut, cremefarbene Lamellen, einen dunkel samtigen Stiel und weiße Sporen.
