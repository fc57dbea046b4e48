latinName: Inocybe geophylla
synonyms: [Agaricus geophyllus]
edibility: toxic
cautions: []
commonNames:
  en: [White fibrecap, Earthy inocybe]
  de: [Erdblättriger Risspilz, Seidiger Risspilz]
  fr: [Inocybe à lames couleur de terre]
  es: [Inocibe terroso]
  pl: [Strzępiak ziemistoblaszkowy]
regions:
  [northernEurope, centralEurope, southernEurope, easternNorthAmerica, westernNorthAmerica, asia]
hostTrees: [beech, oak, spruce, pine, birch]
underside: gills
seasonMonths: [7, 8, 9, 10, 11]
forestTypes: [coniferous, deciduous, mixed]
supportedForSearch: false
rainWindowDays: 18
minRainMm: 50
tempMinC: 9
tempMaxC: 17
humidityMinPct: 80
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its long season along damp woodland paths.
