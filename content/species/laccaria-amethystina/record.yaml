latinName: Laccaria amethystina
synonyms: [Laccaria amethystea]
edibility: edible
cautions: []
commonNames:
  en: [Amethyst deceiver]
  de: [Violetter Lacktrichterling, Amethystblauer Lacktrichterling]
  fr: [Laccaire améthyste]
  es: [Lacaria amatista]
  it: [Laccaria ametistina]
  pl: [Lakówka ametystowa]
regions: [northernEurope, centralEurope, southernEurope, easternNorthAmerica, asia]
hostTrees: [beech, oak, spruce]
underside: gills
seasonMonths: [8, 9, 10, 11]
forestTypes: [deciduous, mixed, coniferous]
supportedForSearch: true
rainWindowDays: 18
minRainMm: 65
tempMinC: 9
tempMaxC: 14
humidityMinPct: 84
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its fruiting in leaf litter that has stayed wet for two weeks or more.
