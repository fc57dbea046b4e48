latinName: Lepiota cristata
synonyms: [Agaricus cristatus]
edibility: toxic
cautions: []
commonNames:
  en: [Stinking dapperling, Stinking parasol]
  de: [Stinkschirmling, Kammschirmling]
  fr: [Lépiote crêtée]
  es: [Lepiota maloliente]
  it: [Lepiota crestata]
  pl: [Czubajeczka cuchnąca]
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
seasonMonths: [7, 8, 9, 10, 11]
forestTypes: [deciduous, mixed, coniferous]
supportedForSearch: false
rainWindowDays: 14
minRainMm: 40
tempMinC: 10
tempMaxC: 18
humidityMinPct: 78
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its summer and autumn fruiting on disturbed, rich soil.
