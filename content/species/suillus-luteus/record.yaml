latinName: Suillus luteus
synonyms: [Boletus luteus, Ixocomus luteus]
edibility: edible
cautions: []
commonNames:
  en: [Slippery jack, Sticky bun]
  de: [Butterpilz, Butterröhrling]
  fr: [Nonnette voilée, Bolet jaune]
  es: [Boleto anillado, Babosillo]
  it: [Pinarolo, Boleto giallo]
  pl: [Maślak zwyczajny]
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
hostTrees: [pine]
underside: pores
seasonMonths: [9, 10, 11]
forestTypes: [coniferous, mixed]
supportedForSearch: true
rainWindowDays: 18
minRainMm: 70
tempMinC: 9
tempMaxC: 13
humidityMinPct: 85
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its quick flushes after rain in cool autumn weather. Adjusted by replay over German weather records.
