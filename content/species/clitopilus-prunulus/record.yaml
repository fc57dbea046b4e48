latinName: Clitopilus prunulus
synonyms: [Agaricus prunulus, Clitopilus orcella, Paxillopsis prunulus]
edibility: edible
cautions: []
commonNames:
  en: [The miller, Sweetbread mushroom]
  de: [Mehlräsling, Mehlpilz]
  fr: [Meunier, Clitopile petite prune]
  es: [Molinera, Chivata]
  it: [Spia del porcino, Prugnolo bastardo]
  pl: [Bruzdniczek największy, Sadówka podsadka]
regions:
  [northernEurope, centralEurope, southernEurope, easternNorthAmerica, westernNorthAmerica, asia]
hostTrees: []
underside: gills
seasonMonths: [7, 8, 9, 10]
forestTypes: [coniferous, deciduous, mixed]
supportedForSearch: true
rainWindowDays: 22
minRainMm: 78
tempMinC: 11
tempMaxC: 16
humidityMinPct: 80
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its fruiting in the same places as the cep and slightly ahead of it.
