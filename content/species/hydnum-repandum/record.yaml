latinName: Hydnum repandum
synonyms: [Dentinum repandum, Sarcodon repandus]
edibility: edible
cautions: []
commonNames:
  en: [Wood hedgehog, Hedgehog mushroom]
  de: [Semmelstoppelpilz]
  fr: [Pied-de-mouton]
  es: [Lengua de vaca, Gamuza]
  it: [Steccherino dorato]
  pl: [Kolczak obłączasty]
regions:
  [northernEurope, centralEurope, southernEurope, easternNorthAmerica, westernNorthAmerica, asia]
hostTrees: [beech, spruce, oak, fir, pine]
underside: teeth
seasonMonths: [8, 9, 10, 11]
forestTypes: [coniferous, deciduous, mixed]
supportedForSearch: true
rainWindowDays: 28
minRainMm: 80
tempMinC: 8
tempMaxC: 13
humidityMinPct: 87
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its slow growth and mid-autumn peak. Adjusted by replay over German weather records.
