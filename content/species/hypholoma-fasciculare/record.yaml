latinName: Hypholoma fasciculare
synonyms: [Naematoloma fasciculare, Psilocybe fascicularis]
edibility: toxic
cautions: []
commonNames:
  en: [Sulphur tuft, Sulfur tuft]
  de: [Grünblättriger Schwefelkopf]
  fr: [Hypholome en touffe]
  es: [Hifoloma de láminas verdes]
  it: [Falso chiodino, Zolfino]
  pl: [Maślanka wiązkowa]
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
hostTrees: [beech, oak, birch, spruce, pine]
underside: gills
seasonMonths: [4, 5, 6, 7, 8, 9, 10, 11, 12]
forestTypes: [coniferous, deciduous, mixed]
supportedForSearch: false
rainWindowDays: 14
minRainMm: 30
tempMinC: 6
tempMaxC: 17
humidityMinPct: 76
frostTolerant: true
requirementsBasis:
  kind: estimate
  note: Estimated from its nearly year-round fruiting on damp stumps.
