latinName: Lactarius indigo
synonyms: [Agaricus indigo, Lactifluus indigo]
edibility: edible
cautions: []
commonNames:
  en: [Indigo milkcap, Blue milk mushroom]
  de: [Indigoreizker, Indigomilchling]
  fr: [Lactaire indigo]
  es: [Hongo azul, Añil]
regions: [easternNorthAmerica, asia]
hostTrees: [oak, pine]
underside: gills
seasonMonths: [7, 8, 9, 10]
forestTypes: [coniferous, deciduous, mixed]
supportedForSearch: true
rainWindowDays: 21
minRainMm: 80
tempMinC: 17
tempMaxC: 24
humidityMinPct: 76
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from the warm, wet late summers of south-eastern North America.
