latinName: Suillus granulatus
synonyms: [Boletus granulatus, Suillus lactifluus]
edibility: edible
cautions: []
commonNames:
  en: [Weeping bolete, Granulated bolete]
  de: [Körnchenröhrling, Schmerling]
  fr: [Bolet granulé, Nonnette pleureuse]
  es: [Boleto granulado]
  it: [Pinarello]
  pl: [Maślak ziarnisty]
regions: [northernEurope, centralEurope, southernEurope, asia, southernHemisphere]
hostTrees: [pine]
underside: pores
seasonMonths: [6, 7, 8, 9, 10]
forestTypes: [coniferous, mixed]
supportedForSearch: true
rainWindowDays: 16
minRainMm: 60
tempMinC: 12
tempMaxC: 18
humidityMinPct: 80
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its quick flushes, which come earlier and in warmer weather than the slippery jack's.
