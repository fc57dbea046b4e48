latinName: Tuber aestivum
synonyms: [Tuber uncinatum, Tuber blotii]
edibility: edible
cautions: []
commonNames:
  en: [Summer truffle, Burgundy truffle]
  de: [Sommertrüffel, Burgundertrüffel]
  fr: [Truffe d'été, Truffe de Bourgogne]
  es: [Trufa de verano]
  it: [Scorzone, Tartufo estivo]
  pl: [Trufla letnia]
regions: [northernEurope, centralEurope, southernEurope]
hostTrees: [oak, hazel, hornbeam, beech, lime]
underside: none
seasonMonths: [5, 6, 7, 8, 9, 10, 11, 12]
forestTypes: [deciduous, mixed]
supportedForSearch: false
rainWindowDays: 30
minRainMm: 70
tempMinC: 11
tempMaxC: 19
humidityMinPct: 72
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Rough estimate; excluded from search because truffles develop over months, beyond the rain window.
