description: Ein großer, nebelgrauer Pilz, der im Spätherbst weite Ringe bildet. Obwohl er mancherorts traditionell gesammelt wird, verursacht er viele Magen-Darm-Vergiftungen.
features:
  cap: 6–20 cm, aschgrau bis graubraun, oft weißlich bereift; gewölbt, später flach oder leicht vertieft.
  gills: Cremefarben, gedrängt, kurz herablaufend und leicht vom Hut abzuschieben.
  stem: 6–12 cm, blassgrau, keulig, ringlos; Basis weißfilzig.
  sporePrint: Cremefarben.
  flesh: Weiß, unveränderlich. Riecht stark und aufdringlich süßlich.
habitat: In Ringen und Reihen in Laub- und Nadelstreu fast aller Waldtypen.
toxicity:
  effect: Löst bei vielen Menschen auch gegart Erbrechen, Bauchkrämpfe und Durchfall aus. Enthält außerdem das hitzebeständige Zellgift Nebularin.
  onset: Meist nach 30 Minuten bis 4 Stunden, gelegentlich später.
lookAlikes:
  entoloma-sinuatum: Die Nebelkappe hat gedrängte, herablaufende, cremefarbene Lamellen, cremefarbene Sporen und riecht süßlich. Der Riesenrötling hat ausgebuchtete, gelbliche, dann lachsrosa Lamellen, rosa Sporen und Mehlgeruch.
