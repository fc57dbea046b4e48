latinName: Flammulina velutipes
synonyms: [Collybia velutipes, Agaricus velutipes]
edibility: edible
cautions: [poisonousRaw]
commonNames:
  en: [Velvet shank, Velvet foot, Wild enoki]
  de: [Samtfußrübling, Winterrübling]
  fr: [Collybie à pied velouté]
  es: [Seta de pie aterciopelado]
  it: [Fungo dell'olmo]
  pl: [Płomiennica zimowa, Zimówka aksamitnotrzonowa]
regions:
  [northernEurope, centralEurope, southernEurope, easternNorthAmerica, westernNorthAmerica, asia]
hostTrees: [willow, elm, ash, poplar, beech]
underside: gills
seasonMonths: [1, 2, 3, 11, 12]
forestTypes: [deciduous, mixed]
supportedForSearch: true
rainWindowDays: 14
minRainMm: 50
tempMinC: 2
tempMaxC: 6
humidityMinPct: 89
frostTolerant: true
requirementsBasis:
  kind: estimate
  note: Estimated from its growth in wet spells just above freezing. Adjusted by replay over German weather records.
