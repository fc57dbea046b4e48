latinName: Phallus impudicus
synonyms: [Ithyphallus impudicus, Phallus foetidus]
edibility: inedible
cautions: []
commonNames:
  en: [Stinkhorn, Common stinkhorn]
  de: [Stinkmorchel, Gemeine Stinkmorchel]
  fr: [Satyre puant, Phallus impudique]
  es: [Falo hediondo]
  it: [Satirione]
  pl: [Sromotnik smrodliwy, Sromotnik bezwstydny]
regions:
  [northernEurope, centralEurope, southernEurope, easternNorthAmerica, westernNorthAmerica, asia]
hostTrees: [beech, oak, spruce]
underside: none
seasonMonths: [6, 7, 8, 9, 10, 11]
forestTypes: [coniferous, deciduous, mixed]
supportedForSearch: false
rainWindowDays: 14
minRainMm: 35
tempMinC: 12
tempMaxC: 20
humidityMinPct: 76
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its appearance after rain throughout summer and autumn.
