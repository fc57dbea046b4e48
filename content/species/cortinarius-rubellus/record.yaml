latinName: Cortinarius rubellus
synonyms: [Cortinarius speciosissimus, Cortinarius orellanoides, Cortinarius rainierensis]
edibility: deadly
cautions: []
commonNames:
  en: [Deadly webcap]
  de: [Spitzgebuckelter Raukopf, Spitzbuckliger Raukopf]
  fr: [Cortinaire très joli]
  pl: [Zasłonak rudawy, Zasłonak spiczasty]
regions:
  [northernEurope, centralEurope, southernEurope, easternNorthAmerica, westernNorthAmerica, asia]
hostTrees: [spruce, pine, hemlock, birch]
underside: gills
seasonMonths: [7, 8, 9, 10, 11]
forestTypes: [coniferous, mixed]
supportedForSearch: false
rainWindowDays: 21
minRainMm: 65
tempMinC: 9
tempMaxC: 16
humidityMinPct: 82
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its late-summer fruiting in wet, mossy conifer woods.
