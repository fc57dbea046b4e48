description: Ein reinweißer Schneckling, der bei Nässe so schleimig ist, dass er aus den Fingern gleitet. In denselben Wäldern wachsen mehrere tödliche weiße Pilze.
features:
  cap: 3–8 cm, weiß bis elfenbein, sehr schleimig; gewölbt, dann flach.
  gills: Weiß, dick, wachsartig und entfernt, herablaufend.
  stem: 4–12 cm, weiß und schleimig, an der Spitze trocken und kleiig, nach unten verjüngt. Ohne Ring und Scheide.
  sporePrint: Weiß.
  flesh: Weiß, unveränderlich. Riecht schwach nach Mandarinenschale.
habitat: Gesellig unter Buchen auf Kalk; in Nordamerika auch bei Eichen.
lookAlikes:
  inocybe-geophylla: Der Elfenbeinschneckling ist schleimig, mit weißen, herablaufenden Lamellen und weißen Sporen. Der Erdblättrige Risspilz ist trocken und seidig, mit gebuckeltem Hut, erdbraun werdenden Lamellen und braunen Sporen.
