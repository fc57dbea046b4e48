latinName: Chlorophyllum molybdites
synonyms: [Lepiota molybdites, Lepiota morganii, Macrolepiota molybdites]
edibility: toxic
cautions: []
commonNames:
  en: [False parasol, Green-spored parasol, Vomiter]
  de: [Grünsporiger Riesenschirmling, Grünsporschirmling]
  fr: [Lépiote de Morgan]
  es: [Falso parasol]
regions: [southernEurope, easternNorthAmerica, westernNorthAmerica, asia, southernHemisphere]
hostTrees: []
underside: gills
seasonMonths: [6, 7, 8, 9, 10]
forestTypes: []
supportedForSearch: false
rainWindowDays: 10
minRainMm: 40
tempMinC: 20
tempMaxC: 29
humidityMinPct: 72
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its rapid fruiting on lawns in hot, wet weather.
