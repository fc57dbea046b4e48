latinName: Amanita verna
synonyms: [Agaricus vernus, Amanitina verna]
edibility: deadly
cautions: []
commonNames:
  en: [Fool's mushroom, Spring destroying angel]
  de: [Frühlings-Knollenblätterpilz]
  fr: [Amanite printanière]
  es: [Oronja blanca mortal, Cicuta blanca]
  it: [Tignosa di primavera]
  pl: [Muchomor wiosenny]
regions: [centralEurope, southernEurope]
hostTrees: [oak, chestnut, pine]
underside: gills
seasonMonths: [3, 4, 5, 6, 7]
forestTypes: [deciduous, mixed]
supportedForSearch: false
rainWindowDays: 21
minRainMm: 55
tempMinC: 12
tempMaxC: 19
humidityMinPct: 72
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its spring fruiting in warm southern oak woods.
