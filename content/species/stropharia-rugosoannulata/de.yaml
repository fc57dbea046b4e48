description: Ein großer, weinroter Pilz auf Holzhäcksel, mit grauvioletten Lamellen und zahnradartigem Ring. Er wird in Gärten kultiviert und verwildert oft auf gemulchten Beeten.
features:
  cap: 5–20 cm, weinrot bis rotbraun, strohgelb ausblassend; glatt und dickfleischig.
  gills: Angewachsen und gedrängt, hellgrau, dann violettgrau bis purpurschwarz.
  stem: 7–18 cm, weiß, mit dickem, oben gerieftem, unten gezacktem Ring; Basis mit weißen Myzelsträngen.
  sporePrint: Dunkel purpurbraun bis purpurschwarz.
  flesh: Weiß und fest, unveränderlich. Riecht erdig, etwas nach roher Kartoffel.
habitat: In Gruppen auf Holzhäcksel, Stroh und Ernteresten in Gärten, Parks und auf Äckern.
toxicity:
  effect: Roh oder ungenügend gegart verursacht er Erbrechen und Durchfall; der Reizstoff ist unbekannt. Manche Menschen reagieren auch auf gegarte Pilze, besonders nach wiederholten Mahlzeiten.
  onset: Meist binnen 4 Stunden.
lookAlikes:
  amanita-pantherina: Der Riesenträuschling hat angewachsene, violettgraue Lamellen, dunkle Sporen und Myzelstränge an der Basis. Der Pantherpilz hat freie weiße Lamellen, weiße Sporen und eine gerandete Knolle.
  cortinarius-orellanus: Der Riesenträuschling hat einen weißen Stiel mit dickem Ring, violettgraue Lamellen und purpurschwarze Sporen. Der Orangefuchsige Raukopf hat einen gelblichen, ringlosen Stiel und rostbraune Lamellen und Sporen.
  galerina-marginata: Der Riesenträuschling ist kräftig, mit weißem Stiel, violettgrauen Lamellen und purpurschwarzen Sporen. Der Gifthäubling, der im selben Häckselbeet erscheinen kann, ist klein und dünnstielig, mit ockerfarbenen Lamellen und rostbraunen Sporen.
