latinName: Amanita virosa
synonyms: [Agaricus virosus]
edibility: deadly
cautions: []
commonNames:
  en: [Destroying angel, European destroying angel]
  de: [Kegelhütiger Knollenblätterpilz, Spitzhütiger Knollenblätterpilz, Weißer Knollenblätterpilz]
  fr: [Amanite vireuse, Ange de la mort]
  es: [Amanita maloliente, Oronja cheposa]
  it: [Tignosa bianca]
  pl: [Muchomor jadowity]
regions: [northernEurope, centralEurope, southernEurope, asia]
hostTrees: [spruce, pine, birch, beech]
underside: gills
seasonMonths: [7, 8, 9, 10]
forestTypes: [coniferous, deciduous, mixed]
supportedForSearch: false
rainWindowDays: 21
minRainMm: 60
tempMinC: 10
tempMaxC: 17
humidityMinPct: 80
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its late-summer fruiting in damp northern and upland woods.
