latinName: Agaricus xanthodermus
synonyms: [Psalliota xanthoderma, Agaricus xanthoderma]
edibility: toxic
cautions: []
commonNames:
  en: [Yellow stainer, Yellow-staining mushroom]
  de: [Karbolchampignon, Karbolegerling, Giftchampignon]
  fr: [Agaric jaunissant]
  es: [Champiñón amarilleante]
  it: [Prataiolo giallo, Falso prataiolo]
  pl: [Pieczarka karbolowa, Pieczarka żółtawa]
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
seasonMonths: [6, 7, 8, 9, 10, 11]
forestTypes: [deciduous, mixed]
supportedForSearch: false
rainWindowDays: 14
minRainMm: 40
tempMinC: 12
tempMaxC: 20
humidityMinPct: 75
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its summer and autumn flushes in parks and gardens.
