latinName: Morchella americana
synonyms: [Morchella esculentoides]
edibility: edible
cautions: [poisonousRaw, withAlcohol]
commonNames:
  en: [American yellow morel, Blond morel]
  de: [Amerikanische Morchel]
  fr: [Morille d'Amérique]
regions: [easternNorthAmerica, westernNorthAmerica]
hostTrees: [elm, ash, poplar, fruitTrees]
underside: none
seasonMonths: [3, 4, 5, 6]
forestTypes: [deciduous, mixed]
supportedForSearch: true
rainWindowDays: 28
minRainMm: 85
tempMinC: 10
tempMaxC: 16
humidityMinPct: 72
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its fruiting in moist spring soil at about 10–15 °C.
