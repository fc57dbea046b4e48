latinName: Cantharellus cibarius
synonyms: [Agaricus chantarellus, Merulius cibarius]
edibility: edible
cautions: []
commonNames:
  en: [Chanterelle, Golden chanterelle, Girolle]
  de: [Pfifferling, Eierschwamm, Reherl]
  fr: [Girolle, Chanterelle commune]
  es: [Rebozuelo]
  it: [Gallinaccio, Finferlo]
  pl: [Pieprznik jadalny, Kurka]
regions: [northernEurope, centralEurope, southernEurope, easternNorthAmerica, asia]
hostTrees: [spruce, pine, beech, oak, birch]
underside: ridges
seasonMonths: [6, 7, 8, 9, 10]
forestTypes: [coniferous, deciduous, mixed]
supportedForSearch: true
rainWindowDays: 30
minRainMm: 95
tempMinC: 13
tempMaxC: 18
humidityMinPct: 82
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its slow summer growth, which needs a month of steadily moist soil. Adjusted by replay over German weather records.
