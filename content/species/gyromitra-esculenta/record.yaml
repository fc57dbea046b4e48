latinName: Gyromitra esculenta
synonyms: [Helvella esculenta, Physomitra esculenta]
edibility: deadly
cautions: []
commonNames:
  en: [False morel, Brain mushroom, Turban fungus]
  de: [Frühjahrslorchel, Giftlorchel]
  fr: [Gyromitre, Fausse morille]
  es: [Bonete, Falsa colmenilla]
  it: [Falsa spugnola]
  pl: [Piestrzenica kasztanowata]
regions:
  [northernEurope, centralEurope, southernEurope, easternNorthAmerica, westernNorthAmerica, asia]
hostTrees: [pine, spruce, aspen]
underside: none
seasonMonths: [3, 4, 5, 6]
forestTypes: [coniferous, mixed]
supportedForSearch: false
rainWindowDays: 28
minRainMm: 45
tempMinC: 5
tempMaxC: 12
humidityMinPct: 72
frostTolerant: true
requirementsBasis:
  kind: estimate
  note: Estimated from its fruiting in the weeks after snowmelt.
