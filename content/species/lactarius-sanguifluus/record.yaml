latinName: Lactarius sanguifluus
synonyms: [Lactifluus sanguifluus, Hypophyllum sanguifluum]
edibility: edible
cautions: []
commonNames:
  en: [Bloody milkcap]
  de: [Weinroter Kiefernreizker, Blutreizker]
  fr: [Lactaire sanguin]
  es: [Níscalo de sangre, Rovellón]
  it: [Sanguinello, Sanguinaccio]
regions: [centralEurope, southernEurope, asia]
hostTrees: [pine]
underside: gills
seasonMonths: [9, 10, 11, 12]
forestTypes: [coniferous, mixed]
supportedForSearch: true
rainWindowDays: 24
minRainMm: 85
tempMinC: 11
tempMaxC: 17
humidityMinPct: 80
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its flushes after autumn rain in Mediterranean pine woods. Adjusted by replay over German weather records.
