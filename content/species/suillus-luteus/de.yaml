description: Ein Kiefernbegleiter mit dick schleimigem, schokoladenbraunem Hut. Ein weißer Schleier bedeckt die jungen Poren und bleibt als violettbraun dunkelnder Ring zurück.
features:
  cap: 5–12 cm, kastanien- bis schokoladenbraun, feucht schleimig, trocken glänzend.
  gills: Feine zitronengelbe, im Alter olivgelbe Poren; nicht blauend.
  stem: 4–8 cm, blassgelb und über dem großen, unterseits violetten Ring punktiert.
  sporePrint: Ockerbraun.
  flesh: Weich, weiß bis blassgelb, unveränderlich; Geruch schwach obstartig.
habitat: Bei Kiefern auf mageren Böden, besonders in Schonungen und an Sandwegen.
toxicity:
  effect: Löst bei manchen Menschen auch gegart Durchfall oder allergische Reaktionen aus. Sehr selten wurde nach wiederholtem Verzehr ein Zerfall roter Blutkörperchen berichtet.
  onset: Meist innerhalb weniger Stunden.
lookAlikes:
  suillus-granulatus: Der Butterpilz hat einen Ring und einen dunkelbraunen Hut. Der Körnchenröhrling hat keinen Ring, einen eher orangebraunen Hut und jung milchige Tröpfchen an den Poren.
