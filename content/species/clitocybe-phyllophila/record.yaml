latinName: Clitocybe phyllophila
synonyms: [Collybia phyllophila, Clitocybe cerussata]
edibility: toxic
cautions: []
commonNames:
  en: [Frosty funnel]
  de: [Bleiweißer Trichterling, Bleiweißer Firnistrichterling]
regions:
  [northernEurope, centralEurope, southernEurope, easternNorthAmerica, westernNorthAmerica, asia]
hostTrees: []
underside: gills
seasonMonths: [8, 9, 10, 11]
forestTypes: [coniferous, deciduous, mixed]
supportedForSearch: false
rainWindowDays: 21
minRainMm: 60
tempMinC: 7
tempMaxC: 14
humidityMinPct: 82
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its autumn fruiting in damp litter.
