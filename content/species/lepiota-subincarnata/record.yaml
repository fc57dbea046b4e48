latinName: Lepiota subincarnata
synonyms: [Lepiota josserandii, Leucoagaricus josserandii]
edibility: deadly
cautions: []
commonNames:
  en: [Fatal dapperling, Deadly parasol]
  de: [Fleischrosa Giftschirmling, Fleischrosa Schirmling]
  fr: [Lépiote de Josserand]
  es: [Lepiota de Josserand]
  pl: [Czubajeczka różowawa]
regions:
  [northernEurope, centralEurope, southernEurope, easternNorthAmerica, westernNorthAmerica, asia]
hostTrees: []
underside: gills
seasonMonths: [7, 8, 9, 10, 11]
forestTypes: [deciduous, mixed]
supportedForSearch: false
rainWindowDays: 14
minRainMm: 40
tempMinC: 11
tempMaxC: 19
humidityMinPct: 78
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its summer and autumn fruiting in gardens and rich woods.
