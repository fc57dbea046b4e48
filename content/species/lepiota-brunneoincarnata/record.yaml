latinName: Lepiota brunneoincarnata
synonyms: [Lepiota barlae, Lepiota patouillardii]
edibility: deadly
cautions: []
commonNames:
  en: [Deadly dapperling]
  de: [Fleischbrauner Giftschirmling, Fleischbräunlicher Schirmling]
  fr: [Lépiote brun-incarnat]
  es: [Lepiota mortal]
  pl: [Czubajeczka brązowoczerwonawa]
regions: [centralEurope, southernEurope, asia]
hostTrees: []
underside: gills
seasonMonths: [7, 8, 9, 10, 11]
forestTypes: [deciduous, mixed]
supportedForSearch: false
rainWindowDays: 14
minRainMm: 40
tempMinC: 13
tempMaxC: 21
humidityMinPct: 75
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its preference for warm, grassy places.
