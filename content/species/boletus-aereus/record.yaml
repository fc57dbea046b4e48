latinName: Boletus aereus
synonyms: [Boletus mamorensis, Dictyopus aereus]
edibility: edible
cautions: []
commonNames:
  en: [Dark cep, Bronze bolete]
  de: [Schwarzhütiger Steinpilz, Bronzeröhrling]
  fr: [Cèpe bronzé]
  es: [Boleto negro, Hongo negro]
  it: [Porcino nero, Bronzino]
  pl: [Borowik ciemnobrązowy]
regions: [centralEurope, southernEurope]
hostTrees: [oak, chestnut, beech]
underside: pores
seasonMonths: [6, 7, 8, 9, 10]
forestTypes: [deciduous, mixed]
supportedForSearch: true
rainWindowDays: 22
minRainMm: 75
tempMinC: 17
tempMaxC: 22
humidityMinPct: 72
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its flushes after storms on warm soil, well above the cep's temperature range. Adjusted by replay over German weather records.
