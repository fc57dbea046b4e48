latinName: Amanita phalloides
synonyms: [Agaricus phalloides, Amanita viridis]
edibility: deadly
cautions: []
commonNames:
  en: [Death cap, Deathcap]
  de: [Grüner Knollenblätterpilz, Grüner Giftwulstling]
  fr: [Amanite phalloïde, Oronge verte]
  es: [Oronja verde, Cicuta verde]
  it: [Tignosa verdognola]
  pl: [Muchomor zielonawy, Muchomor sromotnikowy]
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
hostTrees: [oak, beech, chestnut, hornbeam, hazel, birch, pine]
underside: gills
seasonMonths: [1, 2, 6, 7, 8, 9, 10, 11, 12]
forestTypes: [deciduous, mixed, coniferous]
supportedForSearch: false
rainWindowDays: 21
minRainMm: 60
tempMinC: 11
tempMaxC: 19
humidityMinPct: 78
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its summer and autumn fruiting in mild broadleaf woods.
