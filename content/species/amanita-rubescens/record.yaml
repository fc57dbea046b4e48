latinName: Amanita rubescens
synonyms: [Agaricus rubescens]
edibility: edible
cautions: [poisonousRaw]
commonNames:
  en: [Blusher]
  de: [Perlpilz, Rötender Wulstling]
  fr: [Amanite rougissante, Golmotte]
  es: [Amanita rojiza, Oronja vinosa]
  it: [Tignosa vinata]
  pl: [Muchomor czerwieniejący, Muchomor czerwonawy]
regions:
  [northernEurope, centralEurope, southernEurope, easternNorthAmerica, asia, southernHemisphere]
hostTrees: [beech, oak, birch, spruce, pine]
underside: gills
seasonMonths: [6, 7, 8, 9, 10]
forestTypes: [coniferous, deciduous, mixed]
supportedForSearch: true
rainWindowDays: 18
minRainMm: 65
tempMinC: 12
tempMaxC: 18
humidityMinPct: 81
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its early and repeated flushes after summer rain.
