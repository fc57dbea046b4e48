latinName: Lactarius helvus
synonyms: [Lactarius aquifluus, Agaricus helvus]
edibility: toxic
cautions: []
commonNames:
  en: [Fenugreek milkcap]
  de: [Bruchreizker, Maggipilz, Filziger Milchling]
  pl: [Mleczaj płowy]
regions: [northernEurope, centralEurope, easternNorthAmerica, asia]
hostTrees: [pine, spruce, birch]
underside: gills
seasonMonths: [7, 8, 9, 10]
forestTypes: [coniferous, mixed]
supportedForSearch: false
rainWindowDays: 21
minRainMm: 55
tempMinC: 9
tempMaxC: 17
humidityMinPct: 82
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its summer and autumn fruiting in boggy conifer woods.
