latinName: Leccinum aurantiacum
synonyms: [Boletus aurantiacus, Leccinum quercinum, Leccinum populinum, Krombholzia aurantiaca]
edibility: edible
cautions: [poisonousRaw]
commonNames:
  en: [Orange oak bolete, Red-capped scaber stalk, Orange bolete]
  de: [Laubwaldrotkappe, Eichenrotkappe, Rotkappe]
  fr: [Bolet orangé]
  es: [Boleto anaranjado]
  it: [Porcinello rosso]
  pl: [Koźlarz czerwony]
regions: [northernEurope, centralEurope, southernEurope, asia]
hostTrees: [aspen, poplar, oak, birch]
underside: pores
seasonMonths: [7, 8, 9, 10]
forestTypes: [deciduous, mixed]
supportedForSearch: true
rainWindowDays: 21
minRainMm: 70
tempMinC: 12
tempMaxC: 17
humidityMinPct: 81
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its summer to early-autumn flushes on moist soil. Adjusted by replay over German weather records.
