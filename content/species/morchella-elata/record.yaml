latinName: Morchella elata
synonyms: [Morchella conica]
edibility: edible
cautions: [poisonousRaw, withAlcohol]
commonNames:
  en: [Black morel]
  de: [Spitzmorchel, Hohe Morchel]
  fr: [Morille élevée, Morille conique]
  es: [Colmenilla negra]
  it: [Spugnola conica]
  pl: [Smardz wyniosły, Smardz stożkowaty]
regions:
  [northernEurope, centralEurope, southernEurope, easternNorthAmerica, westernNorthAmerica, asia]
hostTrees: [spruce, fir, pine, ash]
underside: none
seasonMonths: [3, 4, 5]
forestTypes: [coniferous, mixed]
supportedForSearch: true
rainWindowDays: 28
minRainMm: 65
tempMinC: 7
tempMaxC: 12
humidityMinPct: 75
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its fruiting about two weeks before the common morel, in cooler soil. Adjusted by replay over German weather records.
