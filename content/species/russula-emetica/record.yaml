latinName: Russula emetica
synonyms: [Agaricus emeticus]
edibility: toxic
cautions: []
commonNames:
  en: [The sickener, Emetic russula]
  de: [Speitäubling, Kirschroter Speitäubling]
  fr: [Russule émétique]
  es: [Rúsula emética]
  it: [Colombina rossa]
  pl: [Gołąbek wymiotny]
regions:
  [northernEurope, centralEurope, southernEurope, easternNorthAmerica, westernNorthAmerica, asia]
hostTrees: [pine, spruce]
underside: gills
seasonMonths: [7, 8, 9, 10, 11]
forestTypes: [coniferous, mixed]
supportedForSearch: false
rainWindowDays: 18
minRainMm: 55
tempMinC: 9
tempMaxC: 17
humidityMinPct: 82
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its summer and autumn fruiting in boggy conifer woods.
