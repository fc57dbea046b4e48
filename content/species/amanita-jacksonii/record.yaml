latinName: Amanita jacksonii
synonyms: [Amanita umbonata]
edibility: edible
cautions: []
commonNames:
  en: [Jackson's slender Caesar, American Caesar's mushroom]
  fr: [Amanite de Jackson]
regions: [easternNorthAmerica]
hostTrees: [oak, pine, hemlock]
underside: gills
seasonMonths: [7, 8, 9]
forestTypes: [deciduous, mixed]
supportedForSearch: true
rainWindowDays: 18
minRainMm: 75
tempMinC: 18
tempMaxC: 24
humidityMinPct: 78
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its fruiting in hot, humid spells of the eastern North American summer.
