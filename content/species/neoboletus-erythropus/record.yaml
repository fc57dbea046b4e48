latinName: Neoboletus erythropus
synonyms:
  [Neoboletus luridiformis, Boletus erythropus, Boletus luridiformis, Neoboletus praestigiator]
edibility: edible
cautions: [poisonousRaw]
commonNames:
  en: [Scarletina bolete, Dotted stem bolete]
  de: [Flockenstieliger Hexenröhrling, Schusterpilz]
  fr: [Bolet à pied rouge]
  es: [Boleto de pie rojo]
  it: [Boleto dal piede rosso]
  pl: [Borowik ceglastopory, Krasnoborowik ceglastopory]
regions: [northernEurope, centralEurope, southernEurope]
hostTrees: [spruce, beech, oak, fir]
underside: pores
seasonMonths: [6, 7, 8, 9, 10]
forestTypes: [coniferous, deciduous, mixed]
supportedForSearch: true
rainWindowDays: 24
minRainMm: 75
tempMinC: 11
tempMaxC: 17
humidityMinPct: 83
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from the cep's figures, since it shares the same woods and starts a little earlier. Adjusted by replay over German weather records.
