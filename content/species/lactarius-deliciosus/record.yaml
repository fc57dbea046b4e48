latinName: Lactarius deliciosus
synonyms: [Agaricus deliciosus, Lactifluus deliciosus]
edibility: edible
cautions: []
commonNames:
  en: [Saffron milkcap, Red pine mushroom]
  de: [Edelreizker, Echter Reizker]
  fr: [Lactaire délicieux]
  es: [Níscalo, Robellón]
  it: [Sanguinello, Lapacendro]
  pl: [Mleczaj rydz, Rydz]
regions: [northernEurope, centralEurope, southernEurope, asia, southernHemisphere]
hostTrees: [pine]
underside: gills
seasonMonths: [8, 9, 10, 11]
forestTypes: [coniferous, mixed]
supportedForSearch: true
rainWindowDays: 24
minRainMm: 80
tempMinC: 10
tempMaxC: 15
humidityMinPct: 83
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its flushes about three weeks after the first heavy autumn rain. Adjusted by replay over German weather records.
