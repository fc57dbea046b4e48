description: Ein gedrungener weißer Wiesenpilz, dessen Lamellen schon jung lebhaft rosa sind. An seiner Stelle werden immer wieder tödliche weiße Knollenblätterpilze und Karbolchampignons gesammelt.
features:
  cap: 4–10 cm, weiß und seidig, manchmal fein bräunlich geschuppt; halbkugelig, dann flach. Läuft nicht leuchtend gelb an.
  gills: Frei und gedrängt, erst rosa, dann schokoladen- bis schwarzbraun; nie weiß.
  stem: 3–8 cm, weiß, zur Basis verjüngt, mit dünnem, vergänglichem Ring. Ohne Knolle und Scheide.
  sporePrint: Dunkel schokoladenbraun.
  flesh: Weiß, im Schnitt schwach rosa, in der Stielbasis nicht chromgelb. Geruch pilzig.
habitat: In Ringen und Gruppen auf beweidetem, mäßig gedüngtem Grünland, meist abseits von Bäumen.
lookAlikes: {}
