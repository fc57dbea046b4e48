description: Etagen leuchtend oranger und schwefelgelber Konsolen, schon von Weitem zu sehen. Alte Fruchtkörper bleichen weiß aus und zerbröseln wie Kreide.
features:
  cap: 10–40 cm, dachziegelige, wellige Fächer, wildlederartig, orange mit gelbem Rand.
  gills: Winzige schwefelgelbe Poren, jung oft mit Tröpfchen.
  stem: Fehlt; breit am Stamm angewachsen.
  sporePrint: Weiß.
  flesh: Weißlich bis blassgelb, jung saftig, später trocken und bröckelig; Geruch säuerlich pilzig.
habitat: An lebenden und liegenden Eichen, Weiden, Kirschbäumen und Edelkastanien, auch an giftigen Bäumen wie Eibe und Robinie.
toxicity:
  effect: Verursacht roh oder alt Erbrechen und Schwindel, bei manchen Menschen auch gegart. Fruchtkörper an Eibe können deren tödlich giftige Nadeln und Rinde einschließen.
  onset: Nach 30 Minuten bis 4 Stunden.
lookAlikes:
  hapalopilus-rutilans: Der Zimtfarbene Weichporling ist klein, hat zimtbraune Poren und ebensolches Fleisch und wird mit Ammoniak violett. Der Schwefelporling ist groß, mit leuchtend gelben Poren und weißlichem Fleisch.
  omphalotus-illudens: Der Leuchtende Ölbaumpilz hat Lamellen und lange Stiele. Der Schwefelporling hat winzige Poren und keinen Stiel. Beide bilden orange Massen an Eichen.
  omphalotus-olearius: Der Ölbaumtrichterling ist ein gestielter Trichter mit Lamellen und orangem Fleisch. Der Schwefelporling ist eine stiellose Konsole mit Poren und hellem Fleisch.
