description: Ein einzelnes weißes Polster mit langen, weichen Stacheln, oft hoch am Stamm. In Europa ist er selten und in mehreren Ländern gesetzlich geschützt, etwa in Großbritannien und Polen.
features:
  cap: Unverzweigtes Polster von 10–30 cm, weiß, im Alter gilbend.
  gills: Dichte, hängende Stacheln von 1–5 cm Länge.
  stem: Fehlt oder steckt als kurzer Strunk im Holz.
  sporePrint: Weiß.
  flesh: Weiß, schwammig-faserig, langsam gilbend; Geruch mild.
habitat: In Stammwunden alter Buchen und Eichen und an ihren liegenden Stämmen, vor allem in alten Wäldern.
lookAlikes:
  hydnum-repandum: Der Igelstachelbart ist ein hutloses Polster aus langen Stacheln an Holz. Der Semmelstoppelpilz steht auf dem Boden und hat Stiel, Hut und kurze Stacheln.
