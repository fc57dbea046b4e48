latinName: Cantharellus cinnabarinus
synonyms: [Agaricus cinnabarinus, Chanterel cinnabarinus]
edibility: edible
cautions: []
commonNames:
  en: [Cinnabar chanterelle, Red chanterelle]
  fr: [Chanterelle cinabre]
regions: [easternNorthAmerica]
hostTrees: [oak, beech, aspen]
underside: ridges
seasonMonths: [6, 7, 8, 9, 10]
forestTypes: [deciduous, mixed]
supportedForSearch: true
rainWindowDays: 24
minRainMm: 90
tempMinC: 19
tempMaxC: 25
humidityMinPct: 76
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from the hot, thundery summers of eastern North America.
