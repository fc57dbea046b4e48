latinName: Tricholoma terreum
synonyms: [Tricholoma myomyces, Agaricus terreus]
edibility: toxic
cautions: []
commonNames:
  en: [Grey knight, Mouse tricholoma]
  de: [Gemeiner Erdritterling, Mausgrauer Erdritterling]
  fr: [Petit-gris, Tricholome terreux]
  es: [Negrilla, Ratón]
  it: [Moretta]
  pl: [Gąska ziemistoblaszkowa]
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
hostTrees: [pine, spruce]
underside: gills
seasonMonths: [9, 10, 11, 12]
forestTypes: [coniferous, mixed]
supportedForSearch: false
rainWindowDays: 24
minRainMm: 70
tempMinC: 5
tempMaxC: 12
humidityMinPct: 84
frostTolerant: true
requirementsBasis:
  kind: estimate
  note: Estimated from its late-autumn fruiting under pine on lime-rich soil.
