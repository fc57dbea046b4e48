latinName: Pleurotus pulmonarius
synonyms: [Agaricus pulmonarius]
edibility: edible
cautions: []
commonNames:
  en: [Pale oyster, Phoenix oyster, Summer oyster]
  de: [Lungenseitling, Sommerausternseitling]
  fr: [Pleurote pulmonaire]
  pl: [Boczniak łyżkowaty]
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
hostTrees: [beech, birch, aspen, maple, poplar]
underside: gills
seasonMonths: [6, 7, 8, 9]
forestTypes: [deciduous, mixed]
supportedForSearch: true
rainWindowDays: 14
minRainMm: 50
tempMinC: 16
tempMaxC: 22
humidityMinPct: 78
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its quick flushes on dead wood after summer rain.
