latinName: Meripilus giganteus
synonyms: [Polyporus giganteus, Grifola gigantea, Boletus giganteus]
edibility: edible
cautions: [poisonousRaw]
commonNames:
  en: [Giant polypore, Black-staining polypore]
  de: [Riesenporling]
  fr: [Polypore géant]
  es: [Políporo gigante]
  it: [Poliporo gigante]
  pl: [Wachlarzowiec olbrzymi, Flagowiec olbrzymi]
regions: [northernEurope, centralEurope, southernEurope, asia]
hostTrees: [beech, oak, lime]
underside: pores
seasonMonths: [7, 8, 9, 10]
forestTypes: [deciduous, mixed]
supportedForSearch: true
rainWindowDays: 24
minRainMm: 75
tempMinC: 12
tempMaxC: 17
humidityMinPct: 83
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its late-summer season; it draws water from roots, so rain matters less than the score suggests. Adjusted by replay over German weather records.
