latinName: Agaricus campestris
synonyms: [Psalliota campestris]
edibility: edible
cautions: []
commonNames:
  en: [Field mushroom, Meadow mushroom]
  de: [Wiesenchampignon, Feldegerling, Wiesenegerling]
  fr: [Rosé des prés, Agaric champêtre]
  es: [Champiñón silvestre]
  it: [Prataiolo]
  pl: [Pieczarka łąkowa, Pieczarka polna]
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
seasonMonths: [6, 7, 8, 9, 10]
forestTypes: []
supportedForSearch: false
rainWindowDays: 14
minRainMm: 50
tempMinC: 13
tempMaxC: 19
humidityMinPct: 76
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its flushes in pasture when heavy rain ends a warm, dry spell.
