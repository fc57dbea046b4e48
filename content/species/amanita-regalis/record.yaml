latinName: Amanita regalis
synonyms: [Amanita muscaria var. regalis]
edibility: toxic
cautions: []
commonNames:
  en: [Royal fly agaric]
  de: [Königsfliegenpilz, Brauner Fliegenpilz]
  fr: [Amanite royale]
  pl: [Muchomor królewski]
regions: [northernEurope, centralEurope, westernNorthAmerica, asia]
hostTrees: [spruce, pine, birch]
underside: gills
seasonMonths: [7, 8, 9, 10]
forestTypes: [coniferous, mixed]
supportedForSearch: false
rainWindowDays: 24
minRainMm: 70
tempMinC: 9
tempMaxC: 16
humidityMinPct: 80
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its late-summer fruiting in northern and upland spruce woods.
