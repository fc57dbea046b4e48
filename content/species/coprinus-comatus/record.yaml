latinName: Coprinus comatus
synonyms: [Agaricus comatus, Coprinus ovatus]
edibility: edible
cautions: []
commonNames:
  en: [Shaggy inkcap, Shaggy mane, Lawyer's wig]
  de: [Schopftintling, Spargelpilz]
  fr: [Coprin chevelu]
  es: [Barbuda, Matacandil]
  it: [Coprino chiomato]
  pl: [Czernidłak kołpakowaty]
regions:
  [
    northernEurope,
    centralEurope,
    southernEurope,
    easternNorthAmerica,
    westernNorthAmerica,
    asia,
    southernHemisphere,
  ]
hostTrees: []
underside: gills
seasonMonths: [5, 6, 7, 8, 9, 10, 11]
forestTypes: []
supportedForSearch: false
rainWindowDays: 10
minRainMm: 35
tempMinC: 8
tempMaxC: 16
humidityMinPct: 80
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its flushes within days of rain in cool weather.
