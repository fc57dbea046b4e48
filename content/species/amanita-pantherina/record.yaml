latinName: Amanita pantherina
synonyms: [Agaricus pantherinus]
edibility: deadly
cautions: []
commonNames:
  en: [Panther cap, Panthercap]
  de: [Pantherpilz]
  fr: [Amanite panthère]
  es: [Amanita pantera]
  it: [Tignosa bruna]
  pl: [Muchomor plamisty]
regions:
  [northernEurope, centralEurope, southernEurope, westernNorthAmerica, asia, southernHemisphere]
hostTrees: [oak, beech, pine, spruce, douglasFir]
underside: gills
seasonMonths: [7, 8, 9, 10, 11]
forestTypes: [coniferous, deciduous, mixed]
supportedForSearch: false
rainWindowDays: 21
minRainMm: 55
tempMinC: 10
tempMaxC: 18
humidityMinPct: 76
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its summer and autumn fruiting on dry, sandy soil.
