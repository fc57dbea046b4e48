description: Ein Baumparasit, der sich mit schwarzen, schnürsenkelartigen Strängen ausbreitet. Im Herbst bricht er für wenige Wochen in großen honigfarbenen Büscheln hervor.
features:
  cap: 4–14 cm, honiggelb bis olivbraun, in der Mitte mit winzigen dunklen Schüppchen.
  gills: Weißlich, später fleischfarben und rostfleckig, leicht herablaufend.
  stem: 6–18 cm, zäh, zur Büschelbasis verjüngt, mit dickem, wattigem, gelb gerandetem Ring.
  sporePrint: Weiß bis blass cremefarben, oft auf den unteren Hüten sichtbar.
  flesh: Weißlich und fest, im Stiel faserig; Geruch muffig, etwas nach Camembert.
habitat: An lebenden und toten Laubbäumen, Stümpfen und Wurzeln in Wäldern, Obstwiesen und Gärten.
toxicity:
  effect: Verursacht roh oder ungenügend gegart starke Brechdurchfälle. Manche Menschen reagieren auch auf gegarte Pilze, zudem werden Beschwerden in Verbindung mit Alkohol berichtet.
  onset: Meist innerhalb von 4 Stunden, manchmal später. Beschwerden nach 6 Stunden oder mehr können vom Gifthäubling stammen und sind ein Notfall. Ein früher Beginn schließt das nicht aus; ruf deshalb immer den Giftnotruf an.
lookAlikes:
  galerina-marginata: Der Gifthäubling ist kleiner und hat einen kahlen Hut, einen flüchtigen Ring und rostbraune Sporen. Der Hallimasch hat feine Hutschüppchen, einen dicken wattigen Ring und weiße Sporen. Beide können am selben Stumpf wachsen.
  hypholoma-fasciculare: Der Grünblättrige Schwefelkopf hat einen glatten Hut, grünliche Lamellen, keinen echten Ring und purpurbraune Sporen. Der Hallimasch hat einen feinschuppigen Hut, weißliche Lamellen, einen dicken Ring und weiße Sporen.
  gymnopilus-junonius: Der Beringte Flämmling hat gelbes Fleisch und rostorange Sporen, die Lamellen und Ring färben. Der Hallimasch hat weißliches Fleisch und weiße Sporen.
  omphalotus-illudens: Der Leuchtende Ölbaumpilz ist durchgehend orange und hat keinen Ring. Der Hallimasch hat weißliche Lamellen, helles Fleisch und einen dicken Ring.
  omphalotus-olearius: Der Ölbaumtrichterling hat oranges Fleisch und orange Lamellen, die weit am ringlosen Stiel herablaufen. Der Hallimasch hat weißliches Fleisch, helle Lamellen und einen dicken Ring.
