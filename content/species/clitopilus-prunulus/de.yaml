description: Ein weicher, grauweißer Pilz mit Geruch nach frischem Teig, der oft bei Steinpilzen steht. Gefährlich giftige weiße Trichterlinge sehen fast genauso aus.
features:
  cap: 3–10 cm, weiß bis hellgrau, matt wie Wildleder; unregelmäßig, mit welligem, eingerolltem Rand.
  gills: Weit herablaufend, weiß, dann rosa; leicht vom Hut abzuschieben.
  stem: 2–6 cm, weiß, oft exzentrisch, ohne Ring.
  sporePrint: Rosa bis bräunlich rosa.
  flesh: Weiß, weich und mürbe. Riecht stark nach feuchtem Mehl.
habitat: An grasigen, moosigen Stellen und Wegen in lichten Laub- und Nadelwäldern.
lookAlikes:
  entoloma-sinuatum: Beide haben rosa Sporen und Mehlgeruch. Der Mehlräsling ist klein und weich, mit herablaufenden Lamellen; der Riesenrötling ist groß und fest, mit ausgebuchteten Lamellen.
