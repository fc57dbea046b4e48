latinName: Agaricus arvensis
synonyms: [Psalliota arvensis]
edibility: edible
cautions: []
commonNames:
  en: [Horse mushroom]
  de: [Schafchampignon, Weißer Anischampignon, Schafegerling]
  fr: [Agaric des jachères, Boule de neige]
  es: [Bola de nieve]
  it: [Prataiolo maggiore]
  pl: [Pieczarka biaława]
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
rainWindowDays: 16
minRainMm: 50
tempMinC: 12
tempMaxC: 19
humidityMinPct: 76
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its summer and autumn flushes in manured grassland.
