latinName: Ramaria botrytis
synonyms: [Clavaria botrytis, Corallium botrytis]
edibility: edible
cautions: []
commonNames:
  en: [Rosso coral, Pink-tipped coral, Cauliflower coral]
  de: [Hahnenkamm, Rötliche Koralle]
  fr: [Clavaire chou-fleur]
  es: [Ramaria coliflor, Pie de rata]
  it: [Ditola rossa]
  pl: [Koralówka czerwonowierzchołkowa]
regions:
  [northernEurope, centralEurope, southernEurope, easternNorthAmerica, westernNorthAmerica, asia]
hostTrees: [beech, oak]
underside: none
seasonMonths: [8, 9, 10]
forestTypes: [deciduous, mixed]
supportedForSearch: false
rainWindowDays: 26
minRainMm: 80
tempMinC: 11
tempMaxC: 17
humidityMinPct: 80
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its early-autumn season; excluded from search because it is declining and red-listed in several countries.
