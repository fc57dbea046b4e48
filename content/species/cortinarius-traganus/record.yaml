latinName: Cortinarius traganus
synonyms: [Phlegmacium traganum, Inoloma traganum, Agaricus traganus]
edibility: toxic
cautions: []
commonNames:
  en: [Gassy webcap, Lilac conifer cortinarius]
  de: [Lila Dickfuß, Safranfleischiger Dickfuß]
  fr: [Cortinaire à odeur de bouc]
  pl: [Zasłonak wonny]
regions:
  [northernEurope, centralEurope, southernEurope, easternNorthAmerica, westernNorthAmerica, asia]
hostTrees: [spruce, pine, fir]
underside: gills
seasonMonths: [8, 9, 10]
forestTypes: [coniferous, mixed]
supportedForSearch: false
rainWindowDays: 21
minRainMm: 60
tempMinC: 8
tempMaxC: 15
humidityMinPct: 80
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its late-summer fruiting in acid conifer woods.
