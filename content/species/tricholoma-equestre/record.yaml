latinName: Tricholoma equestre
synonyms: [Tricholoma flavovirens, Tricholoma auratum]
edibility: deadly
cautions: []
commonNames:
  en: [Yellow knight, Man on horseback]
  de: [Grünling, Echter Ritterling]
  fr: [Tricholome équestre, Bidaou]
  es: [Seta de los caballeros]
  it: [Tricoloma equestre]
  pl: [Gąska zielonka]
regions:
  [northernEurope, centralEurope, southernEurope, easternNorthAmerica, westernNorthAmerica, asia]
hostTrees: [pine, aspen, spruce]
underside: gills
seasonMonths: [9, 10, 11, 12]
forestTypes: [coniferous, mixed]
supportedForSearch: false
rainWindowDays: 26
minRainMm: 65
tempMinC: 4
tempMaxC: 12
humidityMinPct: 84
frostTolerant: true
requirementsBasis:
  kind: estimate
  note: Estimated from its late-autumn fruiting in sandy pine woods.
