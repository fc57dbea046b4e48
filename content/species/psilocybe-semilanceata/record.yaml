latinName: Psilocybe semilanceata
synonyms: [Agaricus semilanceatus, Geophila semilanceata]
edibility: toxic
cautions: []
commonNames:
  en: [Liberty cap]
  de: [Spitzkegeliger Kahlkopf]
  fr: [Psilocybe lancéolé]
  es: [Mongui]
  pl: [Łysiczka lancetowata]
regions:
  [
    northernEurope,
    centralEurope,
    southernEurope,
    easternNorthAmerica,
    westernNorthAmerica,
    southernHemisphere,
  ]
hostTrees: []
underside: gills
seasonMonths: [8, 9, 10, 11]
forestTypes: []
supportedForSearch: false
rainWindowDays: 14
minRainMm: 45
tempMinC: 6
tempMaxC: 13
humidityMinPct: 85
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its autumn fruiting in cool, wet pasture.
