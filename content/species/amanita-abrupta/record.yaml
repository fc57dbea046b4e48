latinName: Amanita abrupta
synonyms: [Lepidella abrupta, Aspidella abrupta]
edibility: deadly
cautions: []
commonNames:
  en: [American abrupt-bulbed amanita, American abrupt-bulbed lepidella]
regions: [easternNorthAmerica]
hostTrees: [oak, pine]
underside: gills
seasonMonths: [7, 8, 9, 10]
forestTypes: [coniferous, deciduous, mixed]
supportedForSearch: false
rainWindowDays: 21
minRainMm: 65
tempMinC: 17
tempMaxC: 24
humidityMinPct: 76
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its late-summer fruiting in eastern North America.
