latinName: Ramaria aurea
synonyms: [Clavaria aurea]
edibility: inedible
cautions: []
commonNames:
  en: [Golden coral]
  de: [Goldgelbe Koralle]
  fr: [Clavaire dorée]
  es: [Ramaria dorada, Manecilla dorada]
  it: [Ditola dorata, Manina gialla]
  pl: [Koralówka złocista]
regions: [centralEurope, southernEurope]
hostTrees: [beech, fir, spruce]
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
  note: Estimated from its late-summer season in upland beech woods.
