description: Dichte Büschel schwefelgelber Hüte mit grünlichen Lamellen. Er gehört zu den häufigsten Pilzen an Stümpfen und teilt sie oft mit anderen büscheligen Arten.
features:
  cap: 2–7 cm, gewölbt, glatt und trocken, schwefelgelb mit orangebrauner Mitte.
  gills: Sehr gedrängt, schwefelgelb, dann olivgrün und zuletzt purpurschwarz.
  stem: 4–10 cm, schlank, gebogen, gelb mit rostbrauner Basis; die schwache Ringzone wird von Sporen dunkel.
  sporePrint: Purpurbraun.
  flesh: Dünn und schwefelgelb, in der Stielbasis bräunlich; Geruch dumpf.
habitat: An Stümpfen, Wurzeln und liegenden Stämmen von Laub- und Nadelbäumen.
toxicity:
  effect: Fasciculole verursachen schwere Brechdurchfälle. Auch Sehstörungen, Lähmungen und Leberschäden wurden berichtet, selten mit tödlichem Ausgang.
  onset: Nach 30 Minuten, manchmal erst nach bis zu 10 Stunden.
lookAlikes:
  galerina-marginata: Der Grünblättrige Schwefelkopf ist gelb, mit grünlichen Lamellen und purpurbraunen Sporen. Der Gifthäubling ist honigbraun, mit ockerfarbenen Lamellen und rostbraunen Sporen. Beide sind giftig.
