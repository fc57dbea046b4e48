latinName: Amanita smithiana
synonyms: []
edibility: deadly
cautions: []
commonNames:
  en: [Smith's amanita]
regions: [westernNorthAmerica]
hostTrees: [douglasFir, hemlock, pine, fir]
underside: gills
seasonMonths: [9, 10, 11, 12]
forestTypes: [coniferous, mixed]
supportedForSearch: false
rainWindowDays: 24
minRainMm: 80
tempMinC: 7
tempMaxC: 14
humidityMinPct: 82
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its autumn fruiting alongside the western matsutake.
