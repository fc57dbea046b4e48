latinName: Leucocoprinus birnbaumii
synonyms: [Lepiota lutea, Leucocoprinus luteus, Agaricus birnbaumii]
edibility: toxic
cautions: []
commonNames:
  en: [Plantpot dapperling, Flowerpot parasol, Yellow houseplant mushroom]
  de: [Gelber Faltenschirmling]
  fr: [Lépiote jaune, Leucocoprin de Birnbaum]
  pl: [Czubnik cytrynowy]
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
seasonMonths: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]
forestTypes: []
supportedForSearch: false
rainWindowDays: 10
minRainMm: 35
tempMinC: 20
tempMaxC: 30
humidityMinPct: 80
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its tropical origin; in cool climates it fruits indoors all year.
