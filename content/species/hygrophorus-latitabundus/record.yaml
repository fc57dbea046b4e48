latinName: Hygrophorus latitabundus
synonyms: [Hygrophorus limacinus]
edibility: edible
cautions: []
commonNames:
  en: [Ebony woodwax]
  de: [Großer Kiefernschneckling]
  fr: [Hygrophore limace]
  es: [Llanega negra, Babosa, Mocosa negra]
regions: [centralEurope, southernEurope]
hostTrees: [pine]
underside: gills
seasonMonths: [10, 11, 12]
forestTypes: [coniferous, mixed]
supportedForSearch: true
rainWindowDays: 28
minRainMm: 105
tempMinC: 9
tempMaxC: 13
humidityMinPct: 86
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its late fruiting in limestone pine woods after sustained autumn rain.
