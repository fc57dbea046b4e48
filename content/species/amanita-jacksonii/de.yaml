description: Ein schlanker, leuchtend rotoranger Wulstling mit gelben Lamellen, der aus einer weißen Scheide wächst. Er vertritt den Kaiserling im Osten Nordamerikas. Gelbe Lamellen sind kein Beweis, denn auch Amanita parcivolvata, eine scheidenlose Verwandte des Fliegenpilzes, hat sie.
features:
  cap: 8–15 cm, scharlachrot, vom tief gerieften Rand her orange bis gelb ausblassend; kahl, gebuckelt.
  gills: Gelb bis orangegelb, gedrängt, frei oder fast frei.
  stem: 9–15 cm, gelb, orange genattert, mit oranger Manschette. Ohne Knolle, aber mit großer weißer Scheide.
  sporePrint: Weiß.
  flesh: Weißlich bis blassgelb, unveränderlich. Ohne besonderen Geruch.
habitat: Bei Eichen und Kiefern in Wäldern von Südostkanada bis in die Gebirge Mexikos.
lookAlikes:
  amanita-phalloides: Amanita jacksonii hat gelbe Lamellen und einen roten Hut mit gerieftem Rand. Der Grüne Knollenblätterpilz hat weiße Lamellen und einen ungerieften, grünlichen bis bronzefarbenen Hut. Geschlossene Eier gleichen einander.
