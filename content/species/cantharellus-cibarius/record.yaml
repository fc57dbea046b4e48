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
  note: Yield in Saskatchewan followed 50–100 mm of cumulative rain, but over 6–13 weeks, beyond the rain window (abstract at https://discovery.researcher.life/topic/cantharellus-cibarius/26245696?page=3). The values are estimated and adjusted by replay over German weather records.
