latinName: Amanita fulva
synonyms: [Amanitopsis fulva, Agaricus fulvus]
edibility: edible
cautions: [poisonousRaw]
commonNames:
  en: [Tawny grisette]
  de: [Rotbrauner Scheidenstreifling, Fuchsiger Scheidenstreifling]
  fr: [Amanite fauve]
  es: [Amanita leonada]
  it: [Bubbolina fulva]
  pl: [Muchomor rdzawobrązowy]
regions: [northernEurope, centralEurope, southernEurope]
hostTrees: [birch, pine, spruce, oak, chestnut]
underside: gills
seasonMonths: [6, 7, 8, 9, 10]
forestTypes: [coniferous, deciduous, mixed]
supportedForSearch: true
rainWindowDays: 18
minRainMm: 65
tempMinC: 12
tempMaxC: 17
humidityMinPct: 80
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its summer fruiting in damp, acid woods.
