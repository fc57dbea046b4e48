latinName: Tuber melanosporum
synonyms: [Tuber nigrum]
edibility: edible
cautions: []
commonNames:
  en: [Périgord truffle, Black truffle]
  de: [Périgordtrüffel, Schwarze Trüffel]
  fr: [Truffe noire, Truffe du Périgord]
  es: [Trufa negra]
  it: [Tartufo nero pregiato]
  pl: [Trufla czarnozarodnikowa]
regions: [southernEurope]
hostTrees: [oak, hazel, lime]
underside: none
seasonMonths: [1, 2, 3, 11, 12]
forestTypes: [deciduous]
supportedForSearch: false
rainWindowDays: 30
minRainMm: 50
tempMinC: 3
tempMaxC: 10
humidityMinPct: 75
frostTolerant: true
requirementsBasis:
  kind: estimate
  note: Rough estimate; excluded from search because the winter crop depends on the previous summer's rain.
