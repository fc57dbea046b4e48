latinName: Hygrophorus russula
synonyms: [Tricholoma russula, Limacium russula]
edibility: edible
cautions: []
commonNames:
  en: [Pinkmottle woodwax, Russula waxy cap, False russula]
  de: [Purpurschneckling, Geflecktblättriger Purpurschneckling]
  fr: [Hygrophore russule]
  es: [Higróforo rúsula, Carlet]
  it: [Lardaiolo rosso, Igroforo vinato]
  pl: [Wodnicha gołąbkowa]
regions: [centralEurope, southernEurope, easternNorthAmerica, westernNorthAmerica, asia]
hostTrees: [oak, beech, chestnut]
underside: gills
seasonMonths: [9, 10, 11, 12]
forestTypes: [deciduous, mixed]
supportedForSearch: true
rainWindowDays: 26
minRainMm: 95
tempMinC: 10
tempMaxC: 15
humidityMinPct: 84
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its fruiting in oak woods after heavy autumn rain.
