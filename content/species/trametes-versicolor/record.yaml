latinName: Trametes versicolor
synonyms: [Coriolus versicolor, Polyporus versicolor, Boletus versicolor]
edibility: inedible
cautions: []
commonNames:
  en: [Turkey tail, Many-zoned polypore]
  de: [Schmetterlingstramete]
  fr: [Tramète versicolore, Polypore versicolore]
  es: [Cola de pavo, Yesquero multicolor]
  it: [Coda di tacchino]
  pl: [Wrośniak różnobarwny]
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
hostTrees: [beech, oak, birch, hornbeam, willow]
underside: pores
seasonMonths: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]
forestTypes: [deciduous, mixed]
supportedForSearch: false
rainWindowDays: 21
minRainMm: 40
tempMinC: 5
tempMaxC: 20
humidityMinPct: 75
frostTolerant: true
requirementsBasis:
  kind: estimate
  note: 'Nominal values: the brackets persist all year and grow in any mild, damp spell.'
