latinName: Lactarius torminosus
synonyms: [Agaricus torminosus, Lactifluus torminosus]
edibility: toxic
cautions: []
commonNames:
  en: [Woolly milkcap, Bearded milkcap]
  de: [Birkenmilchling, Birkenreizker]
  fr: [Lactaire à toison, Lactaire à coliques]
  es: [Falso níscalo, Níscalo lanudo]
  it: [Peveraccio delle coliche]
  pl: [Mleczaj wełnianka]
regions:
  [northernEurope, centralEurope, southernEurope, easternNorthAmerica, westernNorthAmerica, asia]
hostTrees: [birch]
underside: gills
seasonMonths: [8, 9, 10]
forestTypes: [deciduous, mixed]
supportedForSearch: false
rainWindowDays: 21
minRainMm: 55
tempMinC: 9
tempMaxC: 16
humidityMinPct: 80
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its early-autumn season with birch.
