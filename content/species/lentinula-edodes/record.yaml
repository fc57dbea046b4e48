latinName: Lentinula edodes
synonyms: [Lentinus edodes, Agaricus edodes]
edibility: edible
cautions: [poisonousRaw]
commonNames:
  en: [Shiitake]
  de: [Shiitake]
  fr: [Shiitaké, Lentin du chêne]
  es: [Shiitake]
  it: [Shiitake]
  pl: [Twardnik japoński, Shiitake]
regions: [asia]
hostTrees: [oak, chestnut, beech, hornbeam]
underside: gills
seasonMonths: [3, 4, 5, 6, 7, 8, 9, 10, 11]
forestTypes: [deciduous]
supportedForSearch: false
rainWindowDays: 14
minRainMm: 60
tempMinC: 10
tempMaxC: 18
humidityMinPct: 80
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from outdoor log cultivation; excluded from search because it is not native to Europe or North America.
