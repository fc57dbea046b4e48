latinName: Kuehneromyces mutabilis
synonyms: [Pholiota mutabilis, Galerina mutabilis]
edibility: edible
cautions: []
commonNames:
  en: [Sheathed woodtuft]
  de: [Stockschwämmchen, Gemeines Stockschwämmchen]
  fr: [Pholiote changeante]
  es: [Foliota cambiante]
  it: [Famigliola gialla]
  pl: [Łuszczak zmienny]
regions:
  [northernEurope, centralEurope, southernEurope, easternNorthAmerica, westernNorthAmerica, asia]
hostTrees: [beech, birch, alder, oak, willow]
underside: gills
seasonMonths: [4, 5, 6, 7, 8, 9, 10, 11]
forestTypes: [deciduous, mixed]
supportedForSearch: false
rainWindowDays: 14
minRainMm: 45
tempMinC: 9
tempMaxC: 16
humidityMinPct: 80
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its repeated flushes after rain; excluded from search because it is so easily confused with the funeral bell.
