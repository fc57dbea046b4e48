latinName: Omphalotus olivascens
synonyms: []
edibility: toxic
cautions: []
commonNames:
  en: [Western jack-o'-lantern]
regions: [westernNorthAmerica]
hostTrees: [oak, eucalyptus]
underside: gills
seasonMonths: [1, 2, 3, 10, 11, 12]
forestTypes: [deciduous, mixed]
supportedForSearch: false
rainWindowDays: 21
minRainMm: 65
tempMinC: 8
tempMaxC: 16
humidityMinPct: 78
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from California's winter rainy season.
