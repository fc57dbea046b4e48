latinName: Pleurotus ostreatus
synonyms: [Agaricus ostreatus, Pleurotus columbinus]
edibility: edible
cautions: []
commonNames:
  en: [Oyster mushroom, Grey oyster]
  de: [Austernseitling, Austernpilz]
  fr: [Pleurote en huître]
  es: [Seta de ostra, Gírgola]
  it: [Orecchione, Gelone]
  pl: [Boczniak ostrygowaty]
regions:
  [northernEurope, centralEurope, southernEurope, easternNorthAmerica, westernNorthAmerica, asia]
hostTrees: [beech, poplar, willow, oak]
underside: gills
seasonMonths: [1, 2, 3, 11, 12]
forestTypes: [deciduous, mixed]
supportedForSearch: true
rainWindowDays: 18
minRainMm: 60
tempMinC: 5
tempMaxC: 9
humidityMinPct: 89
frostTolerant: true
requirementsBasis:
  kind: estimate
  note: Estimated from its need for a cold spell followed by mild, wet winter weather. Adjusted by replay over German weather records.
