latinName: Imleria badia
synonyms: [Xerocomus badius, Boletus badius]
edibility: edible
cautions: [poisonousRaw]
commonNames:
  en: [Bay bolete]
  de: [Maronenröhrling, Marone]
  fr: [Bolet bai]
  es: [Boleto bayo]
  it: [Boleto baio]
  pl: [Podgrzybek brunatny]
regions: [northernEurope, centralEurope, southernEurope, easternNorthAmerica, asia]
hostTrees: [spruce, pine, larch, beech]
underside: pores
seasonMonths: [8, 9, 10, 11]
forestTypes: [coniferous, mixed]
supportedForSearch: true
rainWindowDays: 26
minRainMm: 80
tempMinC: 9
tempMaxC: 14
humidityMinPct: 86
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from the cep's figures, shifted cooler because the bay bolete peaks later in autumn. Adjusted by replay over German weather records.
