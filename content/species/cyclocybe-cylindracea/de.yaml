description: Büschel runzeliger Hüte, die mehrmals im Jahr aus alten Pappeln brechen. Die Hüte sind anfangs dunkelbraun und blassen fast bis weiß aus.
features:
  cap: 3–12 cm, gewölbt bis flach, seidig, oft runzelig oder rissig, reif cremefarben mit bräunlicher Mitte.
  gills: Gedrängt, weißlich, später tabakbraun, breit angewachsen.
  stem: 5–15 cm, voll, weißlich und faserig, mit großem, dauerhaftem Ring.
  sporePrint: Tabakbraun.
  flesh: Weiß und fest, in der Stielbasis bräunlich; riecht nach alten Weinfässern.
habitat: An Stämmen, Stümpfen und Wurzeln von Pappeln und Weiden in warmen Flusstälern und Städten.
lookAlikes:
  galerina-marginata: Der Gifthäubling ist kleiner, mit bernsteinfarbenem Hut, dünnem bräunlichem Fleisch, dunklem, silbrig überfasertem Stiel und flüchtigem Ring. Der Südliche Ackerling hat festes weißes Fleisch, einen weißlichen Stiel und einen großen Ring. Beide haben braune Sporen.
  hypholoma-fasciculare: Der Grünblättrige Schwefelkopf hat gelbes Fleisch, grünliche Lamellen und keinen echten Ring. Der Südliche Ackerling hat weißes Fleisch, weißliche bis braune Lamellen und einen großen Ring.
  agrocybe-praecox: Der Voreilende Ackerling wächst auf Erde und Holzhäckseln, hat einen zarten Ring und riecht nach Mehl. Der Südliche Ackerling wächst büschelig an Stämmen, hat einen kräftigen Ring und riecht nach Weinfass.
