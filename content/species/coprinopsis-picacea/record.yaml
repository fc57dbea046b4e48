latinName: Coprinopsis picacea
synonyms: [Coprinus picaceus, Agaricus picaceus]
edibility: toxic
cautions: []
commonNames:
  en: [Magpie inkcap, Magpie fungus]
  de: [Spechttintling, Elsterntintling]
  fr: [Coprin pie]
  es: [Coprino blanco y negro]
  pl: [Czernidłak pstry]
regions: [northernEurope, centralEurope, southernEurope, westernNorthAmerica]
hostTrees: [beech, oak]
underside: gills
seasonMonths: [9, 10, 11]
forestTypes: [deciduous]
supportedForSearch: false
rainWindowDays: 14
minRainMm: 45
tempMinC: 8
tempMaxC: 15
humidityMinPct: 82
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its autumn fruiting in damp beech litter.
