latinName: Tricholoma portentosum
synonyms: [Agaricus portentosus, Gyrophila portentosa]
edibility: edible
cautions: []
commonNames:
  en: [Charbonnier, Sooty head, Streaked tricholoma]
  de: [Schwarzfaseriger Ritterling, Rußkopf, Schneeritterling]
  fr: [Tricholome prétentieux, Charbonnier]
  es: [Capuchina]
  it: [Cicalotto, Tricoloma portentoso]
  pl: [Gąska niekształtna, Gąska siwa]
regions:
  [northernEurope, centralEurope, southernEurope, easternNorthAmerica, westernNorthAmerica, asia]
hostTrees: [pine, spruce]
underside: gills
seasonMonths: [10, 11, 12]
forestTypes: [coniferous, mixed]
supportedForSearch: true
rainWindowDays: 28
minRainMm: 115
tempMinC: 6
tempMaxC: 10
humidityMinPct: 89
frostTolerant: true
requirementsBasis:
  kind: estimate
  note: Estimated from its fruiting in cold, wet pine woods around the first frosts.
