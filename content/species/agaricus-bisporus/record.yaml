latinName: Agaricus bisporus
synonyms: [Agaricus brunnescens, Psalliota bispora, Agaricus hortensis]
edibility: edible
cautions: []
commonNames:
  en: [Button mushroom, Cultivated mushroom, Portobello, Cremini]
  de: [Zuchtchampignon, Zweisporiger Egerling, Kulturchampignon]
  fr: [Champignon de Paris]
  es: [Champiñón común, Champiñón de París]
  it: [Prataiolo coltivato]
  pl: [Pieczarka dwuzarodnikowa]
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
rainWindowDays: 16
minRainMm: 45
tempMinC: 12
tempMaxC: 19
humidityMinPct: 78
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its fruiting on compost in mild, damp weather.
