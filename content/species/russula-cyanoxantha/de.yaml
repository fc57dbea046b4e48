description: Ein kräftiger Täubling in wechselnden Violett-, Schiefer- und Grüntönen. Anders als bei den meisten Verwandten fühlen sich seine Lamellen speckig an und splittern nicht.
features:
  cap: 5–15 cm, violett, grau und grün gemischt, manchmal ganz grün; feucht schmierig, später vertieft.
  gills: Weiß, angewachsen, oft gegabelt, weich und biegsam.
  stem: 5–10 cm, weiß, manchmal lila überhaucht, bricht wie Kreide. Ohne Ring, Knolle und Scheide.
  sporePrint: Weiß.
  flesh: Weiß, unter der Huthaut oft rosaviolett; ohne Milch. Fast geruchlos.
habitat: Ab dem Frühsommer häufig unter Buchen und Eichen.
lookAlikes:
  russula-emetica: Der Frauentäubling ist fest, mit violettem bis grünem Hut und biegsamen Lamellen. Der Speitäubling ist zerbrechlich, mit leuchtend rotem Hut und splitternden Lamellen.
