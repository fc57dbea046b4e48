latinName: Tylopilus felleus
synonyms: [Boletus felleus, Tylopilus alutarius]
edibility: inedible
cautions: []
commonNames:
  en: [Bitter bolete]
  de: [Gallenröhrling, Bitterling]
  fr: [Bolet amer, Bolet de fiel]
  es: [Boleto amargo]
  it: [Porcino del fiele]
  pl: [Goryczak żółciowy]
regions: [northernEurope, centralEurope, southernEurope, easternNorthAmerica, asia]
hostTrees: [spruce, pine, beech, oak, hemlock]
underside: pores
seasonMonths: [6, 7, 8, 9, 10]
forestTypes: [coniferous, mixed]
supportedForSearch: false
rainWindowDays: 21
minRainMm: 55
tempMinC: 13
tempMaxC: 19
humidityMinPct: 76
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its summer fruiting, which continues in drier weather than the cep's.
