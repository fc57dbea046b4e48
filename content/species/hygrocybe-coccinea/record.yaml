latinName: Hygrocybe coccinea
synonyms: [Hygrophorus coccineus, Agaricus coccineus]
edibility: edible
cautions: []
commonNames:
  en: [Scarlet waxcap, Scarlet hood]
  de: [Kirschroter Saftling]
  fr: [Hygrophore écarlate, Hygrophore cochenille]
  es: [Higróforo escarlata]
  pl: [Wilgotnica szkarłatna]
regions:
  [northernEurope, centralEurope, southernEurope, easternNorthAmerica, westernNorthAmerica, asia]
hostTrees: []
underside: gills
seasonMonths: [9, 10, 11, 12]
forestTypes: []
supportedForSearch: false
rainWindowDays: 28
minRainMm: 85
tempMinC: 6
tempMaxC: 12
humidityMinPct: 85
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its late-autumn fruiting in wet, unfertilised turf.
