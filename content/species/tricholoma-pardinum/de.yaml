description: Ein wuchtiger grauer Ritterling mit schuppigem Hut und Mehlgeruch. In den Alpen und im Jura verursacht er viele Vergiftungen, weil er für andere graue Ritterlinge gehalten wird.
features:
  cap: 5–15 cm, silbrig mit konzentrischen, breiten, dunkelgrauen Schuppen, trocken.
  gills: Weißlich bis creme, breit und ausgebuchtet, jung oft tränend.
  stem: 4–12 cm, dick, voll und keulig, weißlich, an der Basis bräunend. Ohne Ring.
  sporePrint: Weiß.
  flesh: Weißlich, dick und fest. Riecht nach Mehl.
habitat: Bei Buchen und Tannen auf Kalk, vor allem im Hügel- und Bergland.
toxicity:
  effect: Ein unbekanntes Gift verursacht heftige, teils mehrtägige Brechdurchfälle und Krämpfe, die oft in der Klinik behandelt werden müssen.
  onset: Meist nach 15 Minuten bis 2 Stunden.
lookAlikes:
  tricholoma-terreum: Der Tigerritterling ist wuchtig, grobschuppig, dick- und vollstielig und riecht nach Mehl. Der Gemeine Erdritterling ist schmächtig und brüchig, mit filzigem Hut, graulichen Lamellen und fast ohne Geruch.
  tricholoma-portentosum: Beide riechen nach Mehl. Der Tigerritterling hat einen trockenen, schuppigen Hut; der Schwarzfaserige Ritterling hat einen glatten, schmierigen, fein schwarz gefaserten Hut und Gelbtöne an Stiel und Lamellen.
