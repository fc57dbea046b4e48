latinName: Boletus huronensis
synonyms: []
edibility: toxic
cautions: []
commonNames:
  en: [False king bolete]
regions: [easternNorthAmerica]
hostTrees: [hemlock]
underside: pores
seasonMonths: [7, 8, 9]
forestTypes: [coniferous, mixed]
supportedForSearch: false
rainWindowDays: 21
minRainMm: 70
tempMinC: 15
tempMaxC: 21
humidityMinPct: 78
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its flushes after heavy late-summer rain in north-eastern North America.
