latinName: Omphalotus illudens
synonyms: [Clitocybe illudens]
edibility: toxic
cautions: []
commonNames:
  en: [Eastern jack-o'-lantern]
  de: [Leuchtender Ölbaumpilz, Orangefarbener Ölbaumtrichterling]
  fr: [Clitocybe lumineux, Clitocybe trompeur]
regions: [centralEurope, southernEurope, easternNorthAmerica]
hostTrees: [oak, chestnut]
underside: gills
seasonMonths: [7, 8, 9, 10]
forestTypes: [deciduous, mixed]
supportedForSearch: false
rainWindowDays: 21
minRainMm: 55
tempMinC: 14
tempMaxC: 22
humidityMinPct: 74
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its late-summer and early-autumn season.
