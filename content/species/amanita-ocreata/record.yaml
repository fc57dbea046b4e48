latinName: Amanita ocreata
synonyms: []
edibility: deadly
cautions: []
commonNames:
  en: [Western destroying angel, Western North American destroying angel]
regions: [westernNorthAmerica]
hostTrees: [oak, hazel]
underside: gills
seasonMonths: [1, 2, 3, 4, 5, 12]
forestTypes: [deciduous, mixed]
supportedForSearch: false
rainWindowDays: 28
minRainMm: 80
tempMinC: 8
tempMaxC: 15
humidityMinPct: 76
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its fruiting after the winter rains of the Pacific coast.
