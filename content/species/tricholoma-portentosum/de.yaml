description: Ein rußgrauer Ritterling mit gelbem Schimmer an Stiel und Lamellen, der um die ersten Fröste erscheint. Mehrere giftige graue Ritterlinge sind sehr ähnlich.
features:
  cap: 5–12 cm, grau, eingewachsen schwarz radialfaserig, glatt und schmierig, nie schuppig.
  gills: Weiß, später gelblich oder grau getönt, ausgebuchtet.
  stem: 5–12 cm, weiß, zitronengelb überhaucht, ohne Ring, Knolle und Scheide.
  sporePrint: Weiß.
  flesh: Weiß, unter der Huthaut graulich. Riecht nach Mehl.
habitat: In Gruppen unter Kiefern und Fichten auf sandigem, saurem Boden, oft im Moos verborgen.
lookAlikes: {}
