latinName: Caloboletus calopus
synonyms: [Boletus calopus]
edibility: toxic
cautions: []
commonNames:
  en: [Bitter beech bolete, Scarlet-stemmed bolete]
  de: [Schönfußröhrling, Dickfußröhrling]
  fr: [Bolet à beau pied]
  pl: [Gorzkoborowik żółtopory, Borowik żółtopory]
regions: [northernEurope, centralEurope, southernEurope, westernNorthAmerica, asia]
hostTrees: [spruce, fir, beech, oak]
underside: pores
seasonMonths: [7, 8, 9, 10]
forestTypes: [coniferous, deciduous, mixed]
supportedForSearch: false
rainWindowDays: 24
minRainMm: 70
tempMinC: 11
tempMaxC: 17
humidityMinPct: 80
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its summer and autumn fruiting in acid upland woods.
