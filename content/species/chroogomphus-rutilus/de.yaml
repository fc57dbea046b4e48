description: Ein kupferfarbener Pilz in Form eines dicken Nagels, mit dunklen, herablaufenden Lamellen. Er lebt vom Myzel der Schmierröhrlinge und steht meist in ihrer Nähe.
features:
  cap: 4–10 cm, kegelig bis gewölbt mit kleinem Buckel, kupfer- bis graubraun, feucht klebrig.
  gills: Dick, entfernt stehend, weit herablaufend; olivocker, später purpurschwarz.
  stem: 5–12 cm, kupferorange mit flüchtiger, faseriger Ringzone, zur gelben Basis verjüngt.
  sporePrint: Olivschwarz.
  flesh: Lachsorange, in der Stielbasis chromgelb; kaum Geruch.
habitat: Unter Kiefern, oft auf Kalkboden zusammen mit dem Körnchenröhrling.
lookAlikes:
  cortinarius-rubellus: Der Spitzgebuckelte Raukopf hat einen trockenen Hut, rostbraune, nicht herablaufende Lamellen und rostbraune Sporen. Der Kupferrote Gelbfuß hat einen klebrigen Hut, grauende, herablaufende Lamellen und schwärzliche Sporen. Von oben können beide gleich aussehen.
  cortinarius-orellanus: Der Orangefuchsige Raukopf hat einen trockenen, filzigen Hut, rostfarbene, nicht herablaufende Lamellen und rostbraune Sporen. Der Kupferrote Gelbfuß hat einen glatten Hut, herablaufende Lamellen und schwärzliche Sporen.
