latinName: Agrocybe praecox
synonyms: [Pholiota praecox, Agaricus praecox]
edibility: inedible
cautions: []
commonNames:
  en: [Spring fieldcap, Spring agrocybe]
  de: [Voreilender Ackerling, Frühlingsackerling]
  fr: [Agrocybe précoce, Pholiote précoce]
  pl: [Polówka wczesna]
regions:
  [northernEurope, centralEurope, southernEurope, easternNorthAmerica, westernNorthAmerica, asia]
hostTrees: []
underside: gills
seasonMonths: [4, 5, 6, 7]
forestTypes: [deciduous, mixed]
supportedForSearch: false
rainWindowDays: 14
minRainMm: 40
tempMinC: 10
tempMaxC: 17
humidityMinPct: 72
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its flushes on woodchip after spring rain.
