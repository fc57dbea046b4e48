latinName: Inosperma erubescens
synonyms: [Inocybe erubescens, Inocybe patouillardii]
edibility: deadly
cautions: []
commonNames:
  en: [Deadly fibrecap, Red-staining inocybe, Brick-red tear mushroom]
  de: [Ziegelroter Risspilz, Mairisspilz]
  fr: [Inocybe de Patouillard]
  es: [Inocibe de Patouillard]
  it: [Inocibe di Patouillard]
  pl: [Strzępiak ceglasty, Włókniak ceglasty]
regions: [northernEurope, centralEurope, southernEurope, asia]
hostTrees: [beech, lime, hornbeam, oak]
underside: gills
seasonMonths: [5, 6, 7, 8]
forestTypes: [deciduous, mixed]
supportedForSearch: false
rainWindowDays: 18
minRainMm: 50
tempMinC: 12
tempMaxC: 19
humidityMinPct: 74
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its fruiting in late spring and early summer on lime-rich soil.
