description: Der Champignon aus dem Handel, der auf nährstoffreichem Boden auch wild wächst, meist braun und schuppig. Ein Wildpilz, der wie ein gekaufter aussieht, kann ein tödlicher Knollenblätterpilz sein.
features:
  cap: 5–12 cm, braun mit anliegenden Faserschuppen oder weiß; gewölbt, mit überstehendem Rand.
  gills: Frei und gedrängt, trüb rosa, dann dunkelbraun.
  stem: 3–7 cm, weiß und stämmig, mit dickem, schmalem Ring. Ohne Knolle und Scheide.
  sporePrint: Dunkelbraun.
  flesh: Weiß, im Schnitt schwach rötend. Geruch pilzig.
habitat: Auf Kompost, Mist, Gartenerde und an Wegrändern; in Küstennähe auch in Zypressenstreu.
lookAlikes:
  agaricus-xanthodermus: Der Zuchtchampignon rötet im Schnitt leicht. Der Karbolchampignon wird in der Stielbasis chromgelb und riecht nach Tinte.
  amanita-phalloides: Der Zuchtchampignon hat rosa, dann braune Lamellen und keine Scheide. Ein junger oder blasser Grüner Knollenblätterpilz hat weiße Lamellen und eine bescheidete Knolle.
