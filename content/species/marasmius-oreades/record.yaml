latinName: Marasmius oreades
synonyms: [Agaricus oreades]
edibility: edible
cautions: []
commonNames:
  en: [Fairy ring champignon, Fairy ring mushroom, Scotch bonnet]
  de: [Nelkenschwindling, Feldschwindling]
  fr: [Faux mousseron, Marasme des Oréades]
  es: [Senderuela]
  it: [Gambesecche]
  pl: [Twardzioszek przydrożny]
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
rainWindowDays: 7
minRainMm: 28
tempMinC: 12
tempMaxC: 20
humidityMinPct: 76
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its flushes in turf within a week of warm rain.
