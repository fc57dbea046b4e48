latinName: Boletus pinophilus
synonyms: [Boletus pinicola]
edibility: edible
cautions: []
commonNames:
  en: [Pine bolete, Pinewood king bolete]
  de: [Kiefernsteinpilz, Rothütiger Steinpilz]
  fr: [Cèpe des pins]
  es: [Boleto de pino, Hongo rojo]
  it: [Porcino rosso]
  pl: [Borowik sosnowy]
regions: [northernEurope, centralEurope, southernEurope, asia]
hostTrees: [pine, spruce, fir, beech, chestnut]
underside: pores
seasonMonths: [6, 7, 8, 9, 10]
forestTypes: [coniferous, mixed]
supportedForSearch: true
rainWindowDays: 26
minRainMm: 80
tempMinC: 9
tempMaxC: 15
humidityMinPct: 80
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from the cep's figures, slightly cooler because it pauses in high summer. Adjusted by replay over German weather records.
