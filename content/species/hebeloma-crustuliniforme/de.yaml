description: Ein blasser, semmelfarbener Pilz mit Rettichgeruch. Bei feuchtem Wetter tränen die jungen Lamellen; die Tropfen trocknen zu braunen Flecken.
features:
  cap: 4–10 cm, creme bis tonfarben mit dunklerer Mitte, feucht schmierig; Rand lange eingerollt.
  gills: Ausgebuchtet und gedrängt, tonblass, dann braun, an der Schneide mit Tröpfchen oder Flecken.
  stem: 4–8 cm, weißlich, an der Spitze kleiig, ohne Ring und Schleier.
  sporePrint: Trüb tonbraun.
  flesh: Weiß und fest. Riecht stark nach Rettich.
habitat: In Gruppen und Ringen bei vielen Baumarten in Wäldern, Parks und Gärten.
toxicity:
  effect: Verursacht Erbrechen, Koliken und Durchfall. Die Giftstoffe sind nicht vollständig bekannt.
  onset: Meist nach 30 Minuten bis 4 Stunden.
lookAlikes:
  calocybe-gambosa: Der Tonblasse Fälbling hat einen schmierigen Hut, tonbraune Lamellen und Sporen und Rettichgeruch. Der Maipilz hat einen trockenen Hut, weiße Lamellen und Sporen und Mehlgeruch.
  lepista-nuda: Der Tonblasse Fälbling hat tonbraune Lamellen, braune Sporen und Rettichgeruch. Ein ausgeblasster Violetter Rötelritterling zeigt Lilareste, sport blassrosa und riecht parfümiert.
