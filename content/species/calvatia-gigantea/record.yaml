latinName: Calvatia gigantea
synonyms: [Langermannia gigantea, Lycoperdon giganteum]
edibility: edible
cautions: []
commonNames:
  en: [Giant puffball]
  de: [Riesenbovist, Riesenstäubling]
  fr: [Vesse-de-loup géante]
  es: [Bejín gigante, Pedo de lobo gigante]
  it: [Vescia gigante]
  pl: [Czasznica olbrzymia, Purchawica olbrzymia]
regions:
  [northernEurope, centralEurope, southernEurope, easternNorthAmerica, asia, southernHemisphere]
hostTrees: []
underside: none
seasonMonths: [7, 8, 9, 10]
forestTypes: []
supportedForSearch: false
rainWindowDays: 18
minRainMm: 55
tempMinC: 13
tempMaxC: 19
humidityMinPct: 76
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its late-summer season; excluded from search because it grows mainly outside forest.
