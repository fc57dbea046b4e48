latinName: Cantharellus formosus
synonyms: []
edibility: edible
cautions: []
commonNames:
  en: [Pacific golden chanterelle]
regions: [westernNorthAmerica]
hostTrees: [douglasFir, hemlock, spruce]
underside: ridges
seasonMonths: [8, 9, 10, 11, 12]
forestTypes: [coniferous, mixed]
supportedForSearch: true
rainWindowDays: 30
minRainMm: 110
tempMinC: 8
tempMaxC: 14
humidityMinPct: 84
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its peak several weeks into the Pacific Northwest's autumn rains.
