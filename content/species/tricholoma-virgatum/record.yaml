latinName: Tricholoma virgatum
synonyms: [Agaricus virgatus, Gyrophila virgata]
edibility: toxic
cautions: []
commonNames:
  en: [Ashen knight]
  de: [Brennender Ritterling, Brennendscharfer Ritterling]
  fr: [Tricholome vergeté]
  pl: [Gąska pieprzna]
regions: [northernEurope, centralEurope, southernEurope, easternNorthAmerica, westernNorthAmerica]
hostTrees: [spruce, pine, birch]
underside: gills
seasonMonths: [8, 9, 10, 11]
forestTypes: [coniferous, mixed]
supportedForSearch: false
rainWindowDays: 24
minRainMm: 65
tempMinC: 6
tempMaxC: 13
humidityMinPct: 82
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its autumn fruiting in acid conifer woods.
