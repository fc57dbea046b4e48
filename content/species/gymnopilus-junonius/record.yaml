latinName: Gymnopilus junonius
synonyms: [Gymnopilus spectabilis, Pholiota spectabilis, Pholiota junonia]
edibility: toxic
cautions: []
commonNames:
  en: [Spectacular rustgill, Laughing gym]
  de: [Beringter Flämmling, Prächtiger Flämmling]
  fr: [Gymnopile remarquable, Pholiote remarquable]
  es: [Hongo de la risa]
  pl: [Łysak wspaniały]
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
hostTrees: [oak, beech, eucalyptus, pine]
underside: gills
seasonMonths: [8, 9, 10, 11]
forestTypes: [deciduous, mixed]
supportedForSearch: false
rainWindowDays: 21
minRainMm: 55
tempMinC: 10
tempMaxC: 17
humidityMinPct: 80
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its autumn season on stumps.
