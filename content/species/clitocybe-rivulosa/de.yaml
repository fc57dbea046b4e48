description: Ein kleiner, weiß bereifter Rasenpilz mit hohem Muskaringehalt. Seine Ringe können sich mit denen des Nelkenschwindlings überschneiden.
features:
  cap: 2–6 cm, flach bis leicht vertieft, mit weißem Reif, der ringförmig aufreißt und fleischbräunlichen Grund zeigt.
  gills: Weißlich bis blass ocker, gedrängt, breit angewachsen oder kurz herablaufend.
  stem: 2–4 cm, hutfarben, faserig, aber leicht zu brechen, ohne Ring.
  sporePrint: Weiß.
  flesh: Dünn und weißlich, unveränderlich. Riecht schwach süßlich oder mehlig.
habitat: In Ringen und Gruppen in Rasen, auf Weiden, an Wegrändern und in Dünen, oft auf Sand.
toxicity:
  effect: Muskarin verursacht Schweißausbrüche, Speichel- und Tränenfluss, Erbrechen und langsamen Puls. Hohe Dosen können Atmung oder Herz versagen lassen; Kliniken haben ein Gegenmittel.
  onset: Meist nach 15 Minuten bis 2 Stunden. Wähle sofort den Notruf.
lookAlikes:
  marasmius-oreades: Der Rinnigbereifte Trichterling hat einen bereiften, flachen oder vertieften Hut und gedrängte, breit angewachsene Lamellen. Der Nelkenschwindling hat einen ledergelben, gebuckelten Hut, entfernte, fast freie Lamellen und einen sehr zähen Stiel.
  clitopilus-prunulus: Der Rinnigbereifte Trichterling hat weiße Sporen, elastisches Fleisch und kaum herablaufende Lamellen. Der Mehlräsling hat rosa Sporen, mürbes Fleisch und weit herablaufende, rosa werdende Lamellen. Beide können mehlig riechen und sind jung fast gleich.
  hygrophorus-eburneus: Der Rinnigbereifte Trichterling ist trocken und bereift, mit dünnen, gedrängten Lamellen. Der Elfenbeinschneckling ist an Hut und Stiel schleimig und hat dicke, entfernte Lamellen.
  pleurotus-ostreatus: Der Rinnigbereifte Trichterling ist klein, dünn, zentral gestielt und wächst im Rasen. Der Austernseitling bildet an Holz fleischige, dachziegelige Hüte mit kurzem seitlichem oder fehlendem Stiel.
