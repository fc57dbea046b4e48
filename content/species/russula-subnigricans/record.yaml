latinName: Russula subnigricans
synonyms: []
edibility: deadly
cautions: []
commonNames:
  en: [Rank russula, Nisekurohatsu]
regions: [easternNorthAmerica, asia]
hostTrees: [oak, chestnut]
underside: gills
seasonMonths: [6, 7, 8, 9, 10]
forestTypes: [deciduous, mixed]
supportedForSearch: false
rainWindowDays: 18
minRainMm: 80
tempMinC: 21
tempMaxC: 28
humidityMinPct: 78
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its fruiting in hot, wet East Asian summers.
