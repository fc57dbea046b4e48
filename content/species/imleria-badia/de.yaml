description: Ein kastanienbrauner Röhrling der Nadelwälder, dessen blassgelbe Poren unter dem Daumen blaugrün anlaufen. Er wächst oft noch, wenn die Steinpilze längst vorbei sind.
features:
  cap: 5–15 cm, gewölbt, kastanien- bis schokoladenbraun; trocken samtig, feucht schmierig.
  gills: Eckige Poren, cremefarben, später grüngelb, auf Druck blaugrün.
  stem: 5–12 cm, zylindrisch, auf hellerem Grund braun gemasert; ohne Netz und Ring.
  sporePrint: Olivbraun.
  flesh: Weißlich bis blassgelb, über den Röhren schwach blauend; Geruch leicht obstartig.
habitat: In Nadelstreu und Moos unter Fichten und Kiefern auf saurem Boden, manchmal auf morschen Stümpfen, seltener bei Buchen.
toxicity:
  effect: Verursacht roh oder ungenügend gegart Magen-Darm-Beschwerden. Er reichert außerdem radioaktives Cäsium an, das in Gebieten mit Tschernobyl-Fallout noch erhöht ist.
  onset: Magen-Darm-Beschwerden beginnen meist innerhalb von 4 Stunden.
lookAlikes:
  tylopilus-felleus: Der Maronenröhrling hat gelbliche, blauende Poren und kein Stielnetz. Der Gallenröhrling hat weiße bis rosa Poren, die nie blauen, und ein grobes dunkles Netz.
  paxillus-involutus: Von oben kann ein nasser Kahler Krempling wie ein Maronenröhrling wirken. Unterseits hat der Krempling braun fleckende Lamellen, der Maronenröhrling blauende Poren.
