description: Ein blasser, braunsporiger Frühlingspilz, der oft frischen Mulch überzieht. Er gehört zu einer schwer trennbaren Artengruppe, und an seinen Standorten wachsen auch tödliche kleine braune Pilze.
features:
  cap: 3–8 cm, feucht hellbraun, trocken cremefarben und oft rissig; Rand mit Hüllresten behangen.
  gills: Angewachsen und gedrängt, weißlich, dann trüb graubraun.
  stem: 4–10 cm, weißlich, mit dünnem, leicht reißendem Ring und weißen Myzelsträngen an der Basis.
  sporePrint: Tabakbraun.
  flesh: Weißlich, unveränderlich. Riecht nach Mehl oder Kakao.
habitat: Auf Holzhäcksel, im Gras und an Wegen in Parks, Gärten und lichten Wäldern.
lookAlikes:
  pholiotina-rugosa: Der Voreilende Ackerling ist fleischiger, creme bis hellbraun, hat tabakbraune Sporen und Mehlgeruch. Der Runzelige Glockenschüppling auf demselben Mulch ist winzig und orangebraun, mit rostbraunen Sporen und gerieftem Ring.
  amanita-verna: Der Voreilende Ackerling hat angewachsene, bräunende Lamellen und Myzelstränge an der Basis. Der Frühlings-Knollenblätterpilz hat freie weiße Lamellen, weiße Sporen und eine bescheidete Knolle.
  stropharia-rugosoannulata: Der Voreilende Ackerling hat einen dünnen Ring, braune Lamellen und braune Sporen. Ein ausgeblasster Riesenträuschling ist kräftiger, mit dickem, gezacktem Ring, violettgrauen Lamellen und purpurschwarzen Sporen.
