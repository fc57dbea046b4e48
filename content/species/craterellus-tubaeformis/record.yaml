latinName: Craterellus tubaeformis
synonyms: [Cantharellus tubaeformis, Cantharellus infundibuliformis]
edibility: edible
cautions: []
commonNames:
  en: [Winter chanterelle, Trumpet chanterelle, Yellowfoot]
  de: [Trompetenpfifferling]
  fr: [Chanterelle en tube]
  es: [Rebozuelo atrompetado]
  it: [Finferla]
  pl: [Pieprznik trąbkowy]
regions:
  [northernEurope, centralEurope, southernEurope, easternNorthAmerica, westernNorthAmerica, asia]
hostTrees: [spruce, pine, fir, hemlock, beech]
underside: ridges
seasonMonths: [9, 10, 11, 12]
forestTypes: [coniferous, mixed]
supportedForSearch: true
rainWindowDays: 30
minRainMm: 105
tempMinC: 7
tempMaxC: 11
humidityMinPct: 87
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its late-autumn peak in permanently damp moss. Adjusted by replay over German weather records.
