description: Dichte Büschel zweifarbig brauner Hüte an Laubholzstümpfen. Es ähnelt dem tödlichen Gifthäubling so sehr, dass selbst Fachleute jeden einzelnen Stiel prüfen.
features:
  cap: 3–7 cm, feucht zimtbraun, von der Mitte her hellocker austrocknend.
  gills: Gedrängt, hellbraun, später zimtfarben, breit angewachsen.
  stem: 3–8 cm, über dem kleinen Ring hell, darunter dunkelbraun mit abstehenden Schüppchen.
  sporePrint: Zimt- bis rostbraun.
  flesh: Dünn, im Hut blass, im Stiel braun; riecht nach frischem Holz, nie mehlig.
habitat: An Stümpfen und Stämmen von Buche, Birke, Erle und anderen Laubbäumen, gelegentlich an Nadelholz.
lookAlikes:
  galerina-marginata: Unter dem Ring hat der Gifthäubling meist anliegende silbrige Fasern, das Stockschwämmchen abstehende Schüppchen, doch selbst das kann täuschen. Hut, Sporenfarbe und Holzart unterscheiden sie nicht, und beide können durcheinander wachsen.
  hypholoma-fasciculare: Der Grünblättrige Schwefelkopf hat grünliche Lamellen, einen glatten gelben Stiel und purpurbraune Sporen. Das Stockschwämmchen hat zimtfarbene Lamellen, einen schuppigen braunen Stiel mit Ring und braune Sporen.
