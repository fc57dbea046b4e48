latinName: Tricholoma pardinum
synonyms: [Tricholoma pardalotum, Tricholoma tigrinum]
edibility: toxic
cautions: []
commonNames:
  en: [Tiger knight, Tiger tricholoma, Spotted tricholoma]
  de: [Tigerritterling]
  fr: [Tricholome tigré]
  es: [Tricoloma atigrado]
  it: [Tricoloma tigrato]
  pl: [Gąska tygrysia]
regions: [centralEurope, southernEurope, easternNorthAmerica, westernNorthAmerica, asia]
hostTrees: [beech, fir, spruce]
underside: gills
seasonMonths: [8, 9, 10, 11]
forestTypes: [deciduous, mixed, coniferous]
supportedForSearch: false
rainWindowDays: 24
minRainMm: 70
tempMinC: 8
tempMaxC: 15
humidityMinPct: 80
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its autumn fruiting in upland beech and fir woods.
