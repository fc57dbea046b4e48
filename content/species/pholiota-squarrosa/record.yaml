latinName: Pholiota squarrosa
synonyms: [Agaricus squarrosus]
edibility: toxic
cautions: [withAlcohol]
commonNames:
  en: [Shaggy scalycap, Shaggy pholiota]
  de: [Sparriger Schüppling]
  fr: [Pholiote écailleuse]
  pl: [Łuskwiak nastroszony]
regions:
  [northernEurope, centralEurope, southernEurope, easternNorthAmerica, westernNorthAmerica, asia]
hostTrees: [beech, ash, fruitTrees, aspen, spruce]
underside: gills
seasonMonths: [8, 9, 10, 11]
forestTypes: [coniferous, deciduous, mixed]
supportedForSearch: false
rainWindowDays: 21
minRainMm: 55
tempMinC: 7
tempMaxC: 15
humidityMinPct: 80
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its autumn fruiting alongside honey fungus.
