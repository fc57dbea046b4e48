latinName: Verpa bohemica
synonyms: [Ptychoverpa bohemica, Morchella bohemica]
edibility: toxic
cautions: []
commonNames:
  en: [Wrinkled thimble morel, Early false morel]
  de: [Böhmische Verpel, Runzelverpel]
  fr: [Verpe de Bohême]
  pl: [Naparstniczka czeska, Smardzówka czeska]
regions:
  [northernEurope, centralEurope, southernEurope, easternNorthAmerica, westernNorthAmerica, asia]
hostTrees: [poplar, aspen, ash, willow]
underside: none
seasonMonths: [3, 4, 5]
forestTypes: [deciduous]
supportedForSearch: false
rainWindowDays: 28
minRainMm: 50
tempMinC: 6
tempMaxC: 12
humidityMinPct: 72
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its appearance two to three weeks before the true morels.
