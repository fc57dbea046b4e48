latinName: Boletus reticulatus
synonyms: [Boletus aestivalis, Tubiporus aestivalis]
edibility: edible
cautions: []
commonNames:
  en: [Summer cep, Summer bolete]
  de: [Sommersteinpilz, Eichensteinpilz]
  fr: [Cèpe d'été, Cèpe réticulé]
  es: [Boleto de verano, Boleto reticulado]
  it: [Porcino estivo, Estatino]
  pl: [Borowik usiatkowany]
regions: [northernEurope, centralEurope, southernEurope]
hostTrees: [oak, beech, chestnut, lime]
underside: pores
seasonMonths: [5, 6, 7, 8, 9]
forestTypes: [deciduous, mixed]
supportedForSearch: true
rainWindowDays: 21
minRainMm: 75
tempMinC: 16
tempMaxC: 21
humidityMinPct: 76
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its flushes after warm thundery rain from late spring onwards.
