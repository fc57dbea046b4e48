latinName: Mycena pura
synonyms: [Agaricus purus, Prunulus purus]
edibility: toxic
cautions: []
commonNames:
  en: [Lilac bonnet, Lilac mycena]
  de: [Rettichhelmling, Gemeiner Rettichhelmling]
  fr: [Mycène pure]
  es: [Micena pura]
  it: [Micena pura]
  pl: [Grzybówka fioletowawa, Grzybówka czysta]
regions:
  [northernEurope, centralEurope, southernEurope, easternNorthAmerica, westernNorthAmerica, asia]
hostTrees: []
underside: gills
seasonMonths: [6, 7, 8, 9, 10, 11]
forestTypes: [coniferous, deciduous, mixed]
supportedForSearch: false
rainWindowDays: 14
minRainMm: 40
tempMinC: 8
tempMaxC: 16
humidityMinPct: 82
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its long season in moist woodland litter.
