description: Ein duftender, beiger bis rostfarbener Trichterling südlicher Gebirge. Er verursacht brennende Schmerzen in Händen und Füßen, die Monate anhalten können.
features:
  cap: 3–8 cm, beige bis rostbraun, oft dunkler gefleckt; flach bis leicht vertieft, Rand lange eingerollt.
  gills: Creme bis blass ocker, ziemlich gedrängt, herablaufend.
  stem: 3–6 cm, creme bis ocker, ringlos, an der Basis mit weißem, nadeldurchsetztem Filz.
  sporePrint: Weiß bis blass creme.
  flesh: Cremefarben und etwas elastisch. Riecht stark nach Jasmin oder reifen Birnen.
habitat: In Nadelstreu auf Kalk in den Alpen, im Apennin, in Spanien und Marokko.
toxicity:
  effect: 'Acromelsäure schädigt die Nerven: Hände und Füße sind über Wochen oder Monate gerötet, geschwollen und quälend schmerzhaft. Schmerzmittel helfen kaum; große Mengen können lebensgefährlich sein.'
  onset: Nach 1–7 Tagen, meist ohne warnende Magen-Darm-Beschwerden.
lookAlikes: {}
