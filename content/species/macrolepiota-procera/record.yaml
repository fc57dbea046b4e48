latinName: Macrolepiota procera
synonyms: [Lepiota procera, Agaricus procerus, Leucocoprinus procerus]
edibility: edible
cautions: [poisonousRaw]
commonNames:
  en: [Parasol, Parasol mushroom]
  de: [Parasol, Gemeiner Riesenschirmling, Riesenschirmpilz]
  fr: [Coulemelle, Lépiote élevée]
  es: [Parasol, Galamperna, Apagador]
  it: [Mazza di tamburo]
  pl: [Czubajka kania, Kania]
regions: [northernEurope, centralEurope, southernEurope, easternNorthAmerica, asia]
hostTrees: []
underside: gills
seasonMonths: [7, 8, 9, 10, 11]
forestTypes: [deciduous, mixed, coniferous]
supportedForSearch: true
rainWindowDays: 24
minRainMm: 75
tempMinC: 12
tempMaxC: 17
humidityMinPct: 80
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its flushes two to three weeks after heavy rain in mild late summer and autumn.
