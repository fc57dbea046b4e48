latinName: Amanita gemmata
synonyms: [Amanita junquillea, Agaricus gemmatus, Amanitopsis gemmata]
edibility: deadly
cautions: []
commonNames:
  en: [Jewelled amanita, Gemmed amanita, Jonquil amanita]
  de: [Narzissengelber Wulstling]
  fr: [Amanite jonquille]
  es: [Amanita juncal]
  it: [Amanita giunchiglia]
  pl: [Muchomor narcyzowy]
regions: [northernEurope, centralEurope, southernEurope, easternNorthAmerica, westernNorthAmerica]
hostTrees: [pine, spruce, oak, beech, douglasFir]
underside: gills
seasonMonths: [4, 5, 6, 7, 8, 9, 10, 11]
forestTypes: [coniferous, mixed, deciduous]
supportedForSearch: false
rainWindowDays: 21
minRainMm: 55
tempMinC: 10
tempMaxC: 18
humidityMinPct: 76
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its spring to autumn fruiting in sandy pine woods.
