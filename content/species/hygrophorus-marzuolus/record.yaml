latinName: Hygrophorus marzuolus
synonyms: [Agaricus marzuolus, Camarophyllus marzuolus]
edibility: edible
cautions: []
commonNames:
  en: [March woodwax, March mushroom, March waxcap]
  de: [Märzschneckling, Märzellerling]
  fr: [Hygrophore de mars]
  es: [Marzuelo, Seta de marzo]
  it: [Marzuolo, Dormiente]
  pl: [Wodnicha marcowa]
regions: [centralEurope, southernEurope, westernNorthAmerica]
hostTrees: [fir, spruce, pine, beech, oak, chestnut]
underside: gills
seasonMonths: [2, 3, 4, 5]
forestTypes: [coniferous, mixed, deciduous]
supportedForSearch: true
rainWindowDays: 30
minRainMm: 80
tempMinC: 4
tempMaxC: 9
humidityMinPct: 77
frostTolerant: true
requirementsBasis:
  kind: estimate
  note: Estimated from its fruiting in cold, wet soil after the thaw; rainfall stands in for snowmelt.
