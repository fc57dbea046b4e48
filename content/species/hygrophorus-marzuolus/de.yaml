description: Ein gedrungener, grauschwarzer Schneckling, der zur Schneeschmelze unter Moos und Streu heranwächst. Er ist vielerorts selten und in Deutschland und einigen anderen Ländern geschützt.
features:
  cap: 4–12 cm, verdeckt weiß, am Licht fleckig schiefergrau bis schwarz; unregelmäßig verbogen und kaum schleimig.
  gills: Dick, wachsartig und entfernt, weiß, dann grau, kurz herablaufend.
  stem: 3–8 cm, kräftig und oft gekrümmt, weiß, dann silbergrau, ohne Ring.
  sporePrint: Weiß.
  flesh: Weiß, unter der Huthaut graulich, unveränderlich. Geruch schwach.
habitat: In halb verborgenen Nestern in Bergwäldern mit Tanne, Fichte, Kiefer und Buche; im Süden auch bei Eiche und Edelkastanie.
lookAlikes:
  tricholoma-pardinum: Der Märzschneckling erscheint im zeitigen Frühjahr, mit glattem Hut und dicken, entfernten Lamellen. Der Tigerritterling kommt im Spätsommer und Herbst, mit grauen Schuppen, ausgebuchteten Lamellen und Mehlgeruch.
