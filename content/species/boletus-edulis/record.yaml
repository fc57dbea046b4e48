latinName: Boletus edulis
synonyms: [Boletus bulbosus, Boletus solidus]
edibility: edible
cautions: []
commonNames:
  en: [Cep, Penny bun, Porcini, King bolete]
  de: [Steinpilz, Fichtensteinpilz, Herrenpilz]
  fr: [Cèpe de Bordeaux, Cèpe]
  es: [Boleto, Hongo blanco]
  it: [Porcino]
  pl: [Borowik szlachetny, Prawdziwek]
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
hostTrees: [spruce, pine, beech, oak, birch, fir]
underside: pores
seasonMonths: [7, 8, 9, 10, 11]
forestTypes: [coniferous, deciduous, mixed]
supportedForSearch: true
rainWindowDays: 26
minRainMm: 80
tempMinC: 10
tempMaxC: 16
humidityMinPct: 80
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: The 26-day window and the optimum near 13 °C agree with Brejon Lamartinière and Hoffman 2025 (preprint, doi:10.64898/2025.12.12.693895, read in summaries only). 80 mm at 10–16 °C separated dated German finds from other days better than a shorter, drier window; humidity is estimated.
