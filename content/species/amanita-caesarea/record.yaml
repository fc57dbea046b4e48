latinName: Amanita caesarea
synonyms: [Agaricus caesareus]
edibility: edible
cautions: []
commonNames:
  en: [Caesar's mushroom, Caesar's amanita]
  de: [Kaiserling, Kaiserpilz]
  fr: [Oronge, Amanite des Césars]
  es: [Oronja, Huevo de rey]
  it: [Ovolo buono, Ovolo]
  pl: [Muchomor cesarski]
regions: [centralEurope, southernEurope]
hostTrees: [oak, chestnut, pine]
underside: gills
seasonMonths: [7, 8, 9, 10]
forestTypes: [deciduous, mixed]
supportedForSearch: true
rainWindowDays: 21
minRainMm: 70
tempMinC: 17
tempMaxC: 23
humidityMinPct: 76
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its fruiting about three weeks after summer storms on warm ground.
