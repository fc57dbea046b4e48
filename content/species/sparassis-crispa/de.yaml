description: Ein cremefarbener Ballen aus krausen Bändern, wie ein Badeschwamm am Fuß einer Kiefer. Die Art zersetzt die Wurzeln und kehrt über Jahre wieder.
features:
  cap: Rundlicher Ballen von 10–40 cm aus flachen, krausen Lappen; cremefarben, an den Kanten bräunend.
  gills: Keine; die Sporen reifen auf den glatten Flächen der Lappen.
  stem: Dicker, fleischiger Strunk, der im Holz wurzelt.
  sporePrint: Weiß bis cremefarben.
  flesh: Weiß, wachsartig und elastisch; Geruch würzig-harzig.
habitat: Am Fuß lebender Kiefern und an ihren Stümpfen, seltener an Douglasie, Lärche oder Fichte.
lookAlikes:
  ramaria-formosa: Die Dreifarbige Koralle hat runde, aufrechte Äste und ockerfarbene Sporen und wächst am Boden unter Laubbäumen. Die Krause Glucke hat flache, krause Lappen und helle Sporen und wächst an Nadelholzwurzeln.
  grifola-frondosa: Der Klapperschwamm hat graubraune Hütchen mit Poren auf der Unterseite und wächst an Eiche. Die Krause Glucke hat cremefarbene, beidseitig glatte Lappen und wächst an Kiefer.
