latinName: Paralepistopsis amoenolens
synonyms: [Clitocybe amoenolens]
edibility: toxic
cautions: []
commonNames:
  en: [Paralysis funnel]
  de: [Parfümierter Trichterling, Wohlriechender Trichterling]
  fr: [Clitocybe à bonne odeur]
regions: [centralEurope, southernEurope]
hostTrees: [cedar, pine, larch, spruce, fir]
underside: gills
seasonMonths: [8, 9, 10, 11]
forestTypes: [coniferous, mixed]
supportedForSearch: false
rainWindowDays: 21
minRainMm: 60
tempMinC: 8
tempMaxC: 15
humidityMinPct: 76
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its autumn fruiting in warm mountain conifer woods.
