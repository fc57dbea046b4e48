description: Eine schwarze, grobwarzige Trüffel mit haselbrauner Marmorierung, dicht unter der Erde. Wilde Trüffeln sind in Deutschland geschützt, in Italien braucht man zum Sammeln eine Lizenz.
features:
  cap: Knolle von 2–9 cm, braunschwarz, mit großen pyramidenförmigen Warzen.
  gills: Keine; das volle Innere ist beige bis haselbraun und labyrinthartig weiß geadert.
  stem: Fehlt, ebenso wurzelartige Stränge.
  sporePrint: Kein Abdruck; die Sporen sind gelb- bis dunkelbraun.
  flesh: Hart und nie pulverig; riecht reif nach Haselnuss und Malz.
habitat: Unterirdisch in durchlässigem Kalkboden bei Eiche, Hasel, Hainbuche und Buche.
lookAlikes:
  scleroderma-citrinum: Der Kartoffelbovist hat eine dicke gelbliche Schale, Myzelstränge am Grund und ein violettschwarzes, zu Pulver zerfallendes Inneres. Die Sommertrüffel hat schwarze Warzen und ein festes, haselbraun marmoriertes Inneres.
