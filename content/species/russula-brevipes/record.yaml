latinName: Russula brevipes
synonyms: []
edibility: edible
cautions: []
commonNames:
  en: [Short-stemmed brittlegill, Short-stemmed russula, Stubby brittlegill]
  fr: [Russule à pied court]
  es: [Trompa blanca]
regions: [easternNorthAmerica, westernNorthAmerica, asia]
hostTrees: [douglasFir, hemlock, fir, spruce, pine, oak]
underside: gills
seasonMonths: [7, 8, 9, 10, 11]
forestTypes: [coniferous, mixed]
supportedForSearch: true
rainWindowDays: 24
minRainMm: 85
tempMinC: 10
tempMaxC: 16
humidityMinPct: 81
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its slow development under litter after summer and autumn rain.
