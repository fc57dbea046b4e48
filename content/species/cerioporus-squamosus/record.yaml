latinName: Cerioporus squamosus
synonyms: [Polyporus squamosus, Boletus squamosus]
edibility: edible
cautions: []
commonNames:
  en: [Dryad's saddle, Pheasant's back]
  de: [Schuppiger Stielporling, Schuppiger Porling]
  fr: [Polypore écailleux]
  es: [Políporo escamoso]
  it: [Poliporo squamoso]
  pl: [Żagiew łuskowata]
regions:
  [northernEurope, centralEurope, southernEurope, easternNorthAmerica, westernNorthAmerica, asia]
hostTrees: [elm, ash, maple, beech, willow, poplar]
underside: pores
seasonMonths: [4, 5, 6, 7, 8]
forestTypes: [deciduous, mixed]
supportedForSearch: true
rainWindowDays: 18
minRainMm: 55
tempMinC: 11
tempMaxC: 17
humidityMinPct: 74
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its main flush in mild, wet weather in late spring.
