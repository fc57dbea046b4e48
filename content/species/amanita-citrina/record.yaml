latinName: Amanita citrina
synonyms: [Amanita mappa]
edibility: toxic
cautions: []
commonNames:
  en: [False death cap, False deathcap, Citron amanita]
  de: [Gelber Knollenblätterpilz, Gelber Wulstling]
  fr: [Amanite citrine]
  es: [Oronja limón]
  it: [Tignosa paglierina]
  pl: [Muchomor cytrynowy]
regions: [northernEurope, centralEurope, southernEurope, easternNorthAmerica, asia]
hostTrees: [beech, oak, pine, spruce, birch]
underside: gills
seasonMonths: [8, 9, 10, 11]
forestTypes: [coniferous, deciduous, mixed]
supportedForSearch: false
rainWindowDays: 21
minRainMm: 55
tempMinC: 8
tempMaxC: 16
humidityMinPct: 80
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its long autumn season on acid soil.
