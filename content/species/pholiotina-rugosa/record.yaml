latinName: Pholiotina rugosa
synonyms: [Conocybe rugosa, Conocybe filaris, Pholiotina filaris]
edibility: deadly
cautions: []
commonNames:
  en: [Wrinkled conecap, Ringed conocybe, Fool's conecap]
  de: [Runzeliger Glockenschüppling]
  fr: [Pholiotine ridée]
regions:
  [northernEurope, centralEurope, southernEurope, easternNorthAmerica, westernNorthAmerica, asia]
hostTrees: []
underside: gills
seasonMonths: [4, 5, 6, 7, 8, 9, 10, 11]
forestTypes: [deciduous, mixed]
supportedForSearch: false
rainWindowDays: 10
minRainMm: 30
tempMinC: 9
tempMaxC: 17
humidityMinPct: 80
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its quick flushes on mulch and rich soil after rain.
