latinName: Amanita muscaria
synonyms: [Agaricus muscarius]
edibility: toxic
cautions: []
commonNames:
  en: [Fly agaric, Fly amanita]
  de: [Fliegenpilz, Roter Fliegenpilz]
  fr: [Amanite tue-mouches, Fausse oronge]
  es: [Matamoscas, Falsa oronja]
  it: [Ovolo malefico]
  pl: [Muchomor czerwony]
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
hostTrees: [birch, spruce, pine, fir, beech]
underside: gills
seasonMonths: [7, 8, 9, 10, 11]
forestTypes: [coniferous, deciduous, mixed]
supportedForSearch: false
rainWindowDays: 26
minRainMm: 75
tempMinC: 8
tempMaxC: 15
humidityMinPct: 80
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its habit of fruiting alongside the cep.
