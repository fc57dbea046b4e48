latinName: Morchella americana
synonyms: [Morchella esculentoides]
edibility: edible
cautions: [poisonousRaw, withAlcohol]
commonNames:
  en: [American yellow morel, Blond morel]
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
  note: The window follows a Missouri study that linked abundance to rain in the 30 days before fruiting (Mihail and others 2007, read in a summary only). The rest is estimated from its fruiting in moist spring soil at about 10–15 °C.
