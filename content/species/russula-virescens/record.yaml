latinName: Russula virescens
synonyms: [Agaricus virescens]
edibility: edible
cautions: []
commonNames:
  en: [Greencracked brittlegill, Green-cracking russula, Quilted green russula]
  de: [Grüngefelderter Täubling, Gefelderter Grüntäubling]
  fr: [Russule verdoyante, Palomet]
  es: [Gorro verde, Seta de cura]
  it: [Verdone, Colombina verde]
  pl: [Gołąbek zielonawy]
regions: [northernEurope, centralEurope, southernEurope, easternNorthAmerica, asia]
hostTrees: [oak, beech, chestnut]
underside: gills
seasonMonths: [6, 7, 8, 9]
forestTypes: [deciduous, mixed]
supportedForSearch: true
rainWindowDays: 16
minRainMm: 60
tempMinC: 16
tempMaxC: 21
humidityMinPct: 78
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its fruiting after thunderstorms in warm oak and beech woods.
