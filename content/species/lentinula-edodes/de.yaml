description: Ein ostasiatischer Holzbewohner mit braunem, weiß beflocktem Hut. In Europa und Nordamerika findet man ihn fast nur an beimpften Stämmen oder in deren Nähe.
features:
  cap: 5–15 cm, gewölbt, trocken, hell- bis dunkelbraun, am Rand mit weißen Flocken, oft hell aufgerissen.
  gills: Gedrängt, weiß bis cremefarben, mit fein gekerbter Schneide, im Alter braunfleckig.
  stem: 3–7 cm, zäh, hellbraun und wollig-faserig, ohne dauerhaften Ring.
  sporePrint: Weiß bis blass cremeocker.
  flesh: Weiß und fest; riecht schwach nach Lauch oder Rettich.
habitat: An toten Eichen, Scheinkastanien und verwandten Bäumen in Ostasien; andernorts häufig auf Stämmen kultiviert.
toxicity:
  effect: Lentinan kann einen stark juckenden, peitschenhiebartigen Ausschlag auslösen, meist nach rohen oder ungenügend gegarten, gelegentlich auch nach gegarten Pilzen.
  onset: Meist nach 1–2, manchmal nach bis zu 5 Tagen; der Ausschlag kann Wochen anhalten.
lookAlikes:
  galerina-marginata: Der Gifthäubling hat einen kahlen bernsteinfarbenen Hut, bräunliche Lamellen, einen dünnen Ring und rostbraune Sporen und kann auch Zuchtstämme besiedeln. Der Shiitake hat einen weiß beflockten Hut, weiße Lamellen und weiße Sporen.
