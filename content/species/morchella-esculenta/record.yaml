latinName: Morchella esculenta
synonyms: [Morchella rotunda, Phallus esculentus]
edibility: edible
cautions: [poisonousRaw, withAlcohol]
commonNames:
  en: [Common morel, Yellow morel, Morel]
  de: [Speisemorchel, Rundmorchel]
  fr: [Morille commune, Morille blonde]
  es: [Colmenilla, Cagarria]
  it: [Spugnola]
  pl: [Smardz jadalny]
regions: [northernEurope, centralEurope, southernEurope, asia]
hostTrees: [ash, elm, poplar, fruitTrees]
underside: none
seasonMonths: [4, 5]
forestTypes: [deciduous, mixed]
supportedForSearch: true
rainWindowDays: 28
minRainMm: 70
tempMinC: 9
tempMaxC: 14
humidityMinPct: 74
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its fruiting in moist spring soil once that has warmed to about 10 °C. Adjusted by replay over German weather records.
