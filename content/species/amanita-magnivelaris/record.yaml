latinName: Amanita magnivelaris
synonyms: []
edibility: deadly
cautions: []
commonNames:
  en: [Great felt skirt destroying angel]
regions: [easternNorthAmerica]
hostTrees: [oak, beech]
underside: gills
seasonMonths: [7, 8, 9, 10]
forestTypes: [deciduous, mixed]
supportedForSearch: false
rainWindowDays: 21
minRainMm: 65
tempMinC: 15
tempMaxC: 22
humidityMinPct: 76
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its summer fruiting in north-eastern North America.
