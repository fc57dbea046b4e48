latinName: Clitocybe nebularis
synonyms: [Lepista nebularis, Agaricus nebularis]
edibility: toxic
cautions: []
commonNames:
  en: [Clouded funnel, Clouded agaric]
  de: [Nebelkappe, Nebelgrauer Trichterling]
  fr: [Clitocybe nébuleux]
  es: [Pardilla]
  it: [Agarico nebbioso]
  pl: [Lejkówka szarawa, Gąsówka mglista]
regions:
  [northernEurope, centralEurope, southernEurope, easternNorthAmerica, westernNorthAmerica, asia]
hostTrees: []
underside: gills
seasonMonths: [9, 10, 11, 12]
forestTypes: [coniferous, deciduous, mixed]
supportedForSearch: false
rainWindowDays: 24
minRainMm: 65
tempMinC: 5
tempMaxC: 12
humidityMinPct: 84
frostTolerant: true
requirementsBasis:
  kind: estimate
  note: Estimated from its late-autumn fruiting in deep litter.
