latinName: Lepiota helveola
synonyms: []
edibility: deadly
cautions: []
commonNames:
  de: [Fleischrötlicher Schirmling]
  fr: [Lépiote helvéolée]
regions: [centralEurope, southernEurope, asia]
hostTrees: []
underside: gills
seasonMonths: [6, 7, 8, 9, 10, 11]
forestTypes: [deciduous, mixed]
supportedForSearch: false
rainWindowDays: 14
minRainMm: 40
tempMinC: 13
tempMaxC: 21
humidityMinPct: 75
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its summer and autumn fruiting in warm, open places.
