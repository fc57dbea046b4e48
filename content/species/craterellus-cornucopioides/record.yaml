latinName: Craterellus cornucopioides
synonyms: [Cantharellus cornucopioides, Peziza cornucopioides]
edibility: edible
cautions: []
commonNames:
  en: [Horn of plenty, Black trumpet, Black chanterelle]
  de: [Totentrompete, Herbsttrompete]
  fr: [Trompette de la mort, Corne d'abondance]
  es: [Trompeta de los muertos, Trompeta negra]
  it: [Trombetta dei morti]
  pl: [Lejkowiec dęty]
regions:
  [northernEurope, centralEurope, southernEurope, easternNorthAmerica, westernNorthAmerica, asia]
hostTrees: [beech, oak, hornbeam, chestnut]
underside: smooth
seasonMonths: [8, 9, 10, 11]
forestTypes: [deciduous, mixed]
supportedForSearch: true
rainWindowDays: 30
minRainMm: 100
tempMinC: 10
tempMaxC: 15
humidityMinPct: 84
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its abundance only in years with a very wet late summer.
