description: Ein gedrungener weißer Wiesenpilz, dessen Lamellen schon jung lebhaft rosa sind. An seiner Stelle werden immer wieder tödliche weiße Knollenblätterpilze und Karbolchampignons gesammelt.
features:
  cap: 4–10 cm, weiß und seidig, manchmal fein bräunlich geschuppt; halbkugelig, dann flach. Läuft nicht leuchtend gelb an.
  gills: Frei und gedrängt, erst rosa, dann schokoladen- bis schwarzbraun; nie weiß.
  stem: 3–8 cm, weiß, zur Basis verjüngt, mit dünnem, vergänglichem Ring. Ohne Knolle und Scheide.
  sporePrint: Dunkel schokoladenbraun.
  flesh: Weiß, im Schnitt schwach rosa, in der Stielbasis nicht chromgelb. Geruch pilzig.
habitat: In Ringen und Gruppen auf beweidetem, mäßig gedüngtem Grünland, meist abseits von Bäumen.
lookAlikes:
  agaricus-xanthodermus: Der Wiesenchampignon hat einen schwachen Ring, eine verjüngte Basis und schwach rötendes Fleisch. Der Karbolchampignon hat einen großen Ring, eine knollige Basis, die im Schnitt sofort chromgelb wird, und riecht nach Tinte.
  clitocybe-rivulosa: Der Wiesenchampignon hat einen Ring und freie, erst rosa, dann dunkelbraune Lamellen. Der Rinnigbereifte Trichterling im selben Rasen ist ringlos und hat weiße Sporen und weißliche, angewachsene Lamellen.
  entoloma-sinuatum: Beide können rosa Lamellen zeigen. Der Wiesenchampignon hat einen Ring, freie Lamellen und dunkelbraune Sporen; der Riesenrötling ist ringlos und hat ausgebuchtete Lamellen, rosa Sporen und Mehlgeruch.
  inosperma-erubescens: Der Wiesenchampignon hat einen gewölbten Hut, einen Ring und freie, lebhaft rosa Lamellen. Der Ziegelrote Risspilz hat einen kegeligen, einreißenden Hut, keinen Ring, blasse, dann erdbraune Lamellen und läuft ziegelrot an.
  amanita-bisporigera: Der Wiesenchampignon hat rosa, dann braune Lamellen und keine Knolle. Amanita bisporigera, die bei Eichen auch im Rasen wächst, hat weiße Lamellen, weiße Sporen und eine bescheidete Knolle.
  amanita-verna: Der Wiesenchampignon hat rosa, dann braune Lamellen und eine nackte, verjüngte Basis. Der Frühlings-Knollenblätterpilz behält weiße Lamellen und hat eine bescheidete Knolle.
  amanita-ocreata: Der Wiesenchampignon hat rosa, dann braune Lamellen und braune Sporen. Amanita ocreata hat weiße Lamellen, weiße Sporen und eine verborgene Scheide und wächst im Wurzelbereich von Eichen auch im Gras.
