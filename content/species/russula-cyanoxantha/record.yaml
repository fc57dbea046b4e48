latinName: Russula cyanoxantha
synonyms: [Agaricus cyanoxanthus]
edibility: edible
cautions: []
commonNames:
  en: [Charcoal burner]
  de: [Frauentäubling, Violettgrüner Täubling]
  fr: [Russule charbonnière]
  es: [Carbonera]
  it: [Colombina maggiore, Colombina iridescente]
  pl: [Gołąbek zielonawofioletowy, Gołąbek modrożółty]
regions:
  [northernEurope, centralEurope, southernEurope, easternNorthAmerica, westernNorthAmerica, asia]
hostTrees: [beech, oak, chestnut, spruce]
underside: gills
seasonMonths: [6, 7, 8, 9, 10]
forestTypes: [deciduous, mixed]
supportedForSearch: true
rainWindowDays: 18
minRainMm: 65
tempMinC: 13
tempMaxC: 18
humidityMinPct: 80
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its summer flushes in beech woods about two weeks after rain.
