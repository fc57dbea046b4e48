latinName: Entoloma sinuatum
synonyms: [Entoloma lividum, Rhodophyllus sinuatus, Entoloma eulividum]
edibility: toxic
cautions: []
commonNames:
  en: [Livid pinkgill, Livid entoloma, Lead poisoner]
  de: [Riesenrötling]
  fr: [Entolome livide]
  es: [Seta engañosa, Pérfido]
  it: [Entoloma livido]
  pl: [Dzwonkówka trująca, Wieruszka zatokowata]
regions: [northernEurope, centralEurope, southernEurope, easternNorthAmerica, asia]
hostTrees: [oak, beech, hornbeam]
underside: gills
seasonMonths: [7, 8, 9, 10, 11]
forestTypes: [deciduous, mixed]
supportedForSearch: false
rainWindowDays: 21
minRainMm: 60
tempMinC: 12
tempMaxC: 19
humidityMinPct: 76
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its late-summer fruiting in warm broadleaf woods on clay.
