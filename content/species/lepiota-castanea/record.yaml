latinName: Lepiota castanea
synonyms: [Lepiota ignicolor]
edibility: deadly
cautions: []
commonNames:
  en: [Chestnut dapperling]
  de: [Kastanienbrauner Schirmling]
  fr: [Lépiote châtain]
  es: [Lepiota castaña]
  pl: [Czubajeczka kasztanowata]
regions: [northernEurope, centralEurope, southernEurope, easternNorthAmerica, westernNorthAmerica]
hostTrees: []
underside: gills
seasonMonths: [8, 9, 10, 11]
forestTypes: [deciduous, mixed, coniferous]
supportedForSearch: false
rainWindowDays: 16
minRainMm: 45
tempMinC: 10
tempMaxC: 17
humidityMinPct: 80
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its autumn fruiting on rich woodland soil.
