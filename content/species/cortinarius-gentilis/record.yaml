latinName: Cortinarius gentilis
synonyms: [Telamonia gentilis, Agaricus gentilis]
edibility: deadly
cautions: []
commonNames:
  de: [Goldgelber Raukopf]
regions: [northernEurope, centralEurope, westernNorthAmerica]
hostTrees: [spruce, pine]
underside: gills
seasonMonths: [8, 9, 10]
forestTypes: [coniferous, mixed]
supportedForSearch: false
rainWindowDays: 21
minRainMm: 60
tempMinC: 8
tempMaxC: 15
humidityMinPct: 82
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its autumn fruiting in damp, mossy conifer woods.
