latinName: Tricholoma murrillianum
synonyms: [Armillaria arenicola]
edibility: edible
cautions: []
commonNames:
  en: [Western matsutake, White matsutake, American matsutake]
regions: [westernNorthAmerica]
hostTrees: [pine, douglasFir, hemlock, fir]
underside: gills
seasonMonths: [9, 10, 11, 12]
forestTypes: [coniferous, mixed]
supportedForSearch: true
rainWindowDays: 30
minRainMm: 125
tempMinC: 7
tempMaxC: 12
humidityMinPct: 85
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its fruiting as the soil cools after the first soaking autumn rains of the Pacific coast.
