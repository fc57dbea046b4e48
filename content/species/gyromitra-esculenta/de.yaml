description: Ein Frühlingspilz, dessen rotbrauner Hut wie ein Gehirn gewunden ist. Trotz seines lateinischen Namens und alter Bräuche hat er viele Menschen getötet.
features:
  cap: 5–12 cm, unregelmäßig rundlich, wulstig gewunden, kastanien- bis dunkel rotbraun.
  gills: Keine; die Sporen reifen außen auf den Wülsten, echte Waben fehlen.
  stem: 2–6 cm, weißlich bis fleischfarben, gefurcht, unregelmäßig gekammert.
  sporePrint: Weißlich bis gelblich ocker.
  flesh: Dünn, wachsartig und brüchig, im Schnitt mit mehreren Hohlräumen; Geruch schwach fruchtig.
habitat: Sandige Kiefernwälder, Kahlschläge, Holzlagerplätze und aufgerissene Wegränder.
toxicity:
  effect: Gyromitrin zerfällt zu Monomethylhydrazin, das Leber, Nieren, Blut und Gehirn schädigt. Abkochen und Trocknen entfernen es nicht zuverlässig, auch die Dämpfe sind giftig.
  onset: Erbrechen und Kopfschmerzen meist nach 5–12, manchmal nach 2–24 Stunden; binnen Tagen können Gelbsucht, Krampfanfälle und Koma folgen.
lookAlikes:
  gyromitra-infula: Die Frühjahrslorchel wächst im Frühling und ist überall hirnartig gewunden. Die Bischofsmütze wächst vor allem im Herbst und hat einen glatteren Hut mit zwei bis vier Zipfeln. Beide sind giftig.
  verpa-bohemica: Die Frühjahrslorchel hat einen breiten, hirnartigen Hut auf kurzem, gekammertem Stiel. Die Böhmische Verpel hat einen kleinen glockigen Hut auf langem, wattig gefülltem Stiel. Beide sind giftig.
