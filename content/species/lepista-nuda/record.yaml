latinName: Lepista nuda
synonyms: [Clitocybe nuda, Collybia nuda, Tricholoma nudum, Rhodopaxillus nudus]
edibility: edible
cautions: [poisonousRaw]
commonNames:
  en: [Wood blewit, Blewit]
  de: [Violetter Rötelritterling, Violetter Ritterling]
  fr: [Pied bleu]
  es: [Pie azul, Pezón azul]
  it: [Agarico violetto]
  pl: [Gąsówka fioletowawa, Gąsówka naga]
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
seasonMonths: [9, 10, 11, 12]
forestTypes: [coniferous, deciduous, mixed]
supportedForSearch: true
rainWindowDays: 24
minRainMm: 95
tempMinC: 7
tempMaxC: 11
humidityMinPct: 86
frostTolerant: true
requirementsBasis:
  kind: estimate
  note: Estimated from its fruiting in soaked leaf litter once autumn turns cold, continuing through light frost.
