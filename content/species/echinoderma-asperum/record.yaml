latinName: Echinoderma asperum
synonyms: [Lepiota aspera, Lepiota acutesquamosa, Lepiota friesii]
edibility: toxic
cautions: [withAlcohol]
commonNames:
  en: [Freckled dapperling]
  de: [Spitzschuppiger Stachelschirmling, Spitzschuppiger Schirmling]
  pl: [Jeżoskórka ostrołuskowa]
regions:
  [northernEurope, centralEurope, southernEurope, easternNorthAmerica, westernNorthAmerica, asia]
hostTrees: []
underside: gills
seasonMonths: [8, 9, 10, 11]
forestTypes: [deciduous, mixed]
supportedForSearch: false
rainWindowDays: 18
minRainMm: 50
tempMinC: 9
tempMaxC: 17
humidityMinPct: 80
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its autumn fruiting on rich soil and bark mulch.
