latinName: Cyclocybe cylindracea
synonyms: [Agrocybe cylindracea, Agrocybe aegerita, Cyclocybe aegerita, Pholiota aegerita]
edibility: edible
cautions: []
commonNames:
  en: [Poplar fieldcap, Poplar mushroom, Pioppino]
  de: [Südlicher Ackerling, Pappelackerling]
  fr: [Pholiote du peuplier, Pivoulade]
  es: [Seta de chopo]
  it: [Pioppino, Piopparello]
  pl: [Polówka wiązkowa]
regions: [centralEurope, southernEurope, asia]
hostTrees: [poplar, willow, elm, elder]
underside: gills
seasonMonths: [4, 5, 6, 7, 8, 9, 10, 11]
forestTypes: [deciduous]
supportedForSearch: true
rainWindowDays: 14
minRainMm: 50
tempMinC: 14
tempMaxC: 20
humidityMinPct: 78
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its repeated flushes after rain in mild spring and autumn weather.
