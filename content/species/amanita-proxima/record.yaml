latinName: Amanita proxima
synonyms: [Amanita ovoidea var. proxima]
edibility: deadly
cautions: []
commonNames:
  de: [Ockerscheidiger Eierwulstling]
  fr: [Amanite à volve rousse, Amanite proche]
regions: [southernEurope]
hostTrees: [oak, pine]
underside: gills
seasonMonths: [9, 10, 11, 12]
forestTypes: [deciduous, mixed, coniferous]
supportedForSearch: false
rainWindowDays: 24
minRainMm: 65
tempMinC: 12
tempMaxC: 19
humidityMinPct: 72
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its fruiting after Mediterranean autumn rain.
