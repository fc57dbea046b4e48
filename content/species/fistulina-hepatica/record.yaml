latinName: Fistulina hepatica
synonyms: [Boletus hepaticus, Fistulina buglossoides]
edibility: edible
cautions: []
commonNames:
  en: [Beefsteak fungus, Ox tongue]
  de: [Leberreischling, Ochsenzunge]
  fr: [Langue-de-bœuf, Fistuline hépatique]
  es: [Lengua de buey, Hígado de buey]
  it: [Lingua di bue]
  pl: [Ozorek dębowy]
regions:
  [northernEurope, centralEurope, southernEurope, easternNorthAmerica, asia, southernHemisphere]
hostTrees: [oak, chestnut]
underside: pores
seasonMonths: [8, 9, 10]
forestTypes: [deciduous, mixed]
supportedForSearch: true
rainWindowDays: 24
minRainMm: 85
tempMinC: 14
tempMaxC: 19
humidityMinPct: 81
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its late-summer season; it draws water from heartwood, so rain matters less than the score suggests. Adjusted by replay over German weather records.
