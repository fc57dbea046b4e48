latinName: Hygrophoropsis aurantiaca
synonyms: [Cantharellus aurantiacus, Clitocybe aurantiaca]
edibility: toxic
cautions: []
commonNames:
  en: [False chanterelle]
  de: [Falscher Pfifferling]
  fr: [Fausse girolle]
  es: [Falso rebozuelo]
  it: [Falso gallinaccio]
  pl: [Lisówka pomarańczowa]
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
hostTrees: [pine, spruce, birch]
underside: gills
seasonMonths: [8, 9, 10, 11]
forestTypes: [coniferous, mixed]
supportedForSearch: false
rainWindowDays: 18
minRainMm: 40
tempMinC: 8
tempMaxC: 15
humidityMinPct: 78
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its autumn season, which continues in fairly dry weather.
