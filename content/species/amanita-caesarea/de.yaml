description: Ein oranger Wulstling mit goldgelben Lamellen und goldgelbem Stiel, der aus einem dicken weißen Ei bricht. In Deutschland und mehreren Nachbarländern ist er geschützt; Italien verbietet das Sammeln geschlossener Eier, die denen des Grünen Knollenblätterpilzes gleichen.
features:
  cap: 6–18 cm, leuchtend orange bis orangerot, glatt, Rand gerieft; kahl oder mit wenigen großen weißen Hüllfetzen.
  gills: Goldgelb, gedrängt und frei.
  stem: 8–15 cm, gelb, mit gelbem, hängendem Ring, in einer weiten weißen Scheide.
  sporePrint: Weiß bis schwach gelblich.
  flesh: Weiß, unter der Haut gelb, unveränderlich. Geruch schwach.
habitat: In sonnigen, lichten Eichen- und Kastanienwäldern des Mittelmeerraums; weiter nördlich nur in den wärmsten Lagen.
lookAlikes:
  amanita-gemmata: Der Kaiserling hat goldgelbe Lamellen, einen gelben Stiel und eine große, lappige Scheide. Der Narzissengelbe Wulstling hat einen blasser gelben Hut mit weißen Hüllresten, weiße Lamellen und einen weißen Stiel mit gerandeter Knolle.
