latinName: Pleurocybella porrigens
synonyms: [Pleurotus porrigens, Phyllotus porrigens, Nothopanus porrigens]
edibility: deadly
cautions: []
commonNames:
  en: [Angel's wings, Angel wing]
  de: [Ohrförmiger Seitling, Ohrförmiger Weißseitling]
  fr: [Pleurote en oreille]
  es: [Alas de ángel]
  pl: [Bokówka biała]
regions: [northernEurope, centralEurope, easternNorthAmerica, westernNorthAmerica, asia]
hostTrees: [hemlock, spruce, fir, pine, cedar]
underside: gills
seasonMonths: [8, 9, 10, 11]
forestTypes: [coniferous, mixed]
supportedForSearch: false
rainWindowDays: 21
minRainMm: 75
tempMinC: 7
tempMaxC: 14
humidityMinPct: 86
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its autumn season in cool, very wet conifer forest.
