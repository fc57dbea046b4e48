latinName: Tuber magnatum
synonyms: []
edibility: edible
cautions: []
commonNames:
  en: [White truffle, Alba truffle, Piedmont truffle]
  de: [Weiße Trüffel, Albatrüffel, Piemonttrüffel]
  fr: [Truffe blanche d'Alba, Truffe blanche du Piémont]
  es: [Trufa blanca]
  it: [Tartufo bianco pregiato, Tartufo bianco]
  pl: [Trufla biała]
regions: [southernEurope]
hostTrees: [oak, poplar, willow, lime, hazel]
underside: none
seasonMonths: [1, 9, 10, 11, 12]
forestTypes: [deciduous]
supportedForSearch: false
rainWindowDays: 30
minRainMm: 80
tempMinC: 6
tempMaxC: 14
humidityMinPct: 80
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Rough estimate; excluded from search because truffles develop over months, beyond the rain window.
