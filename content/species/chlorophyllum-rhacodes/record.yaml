latinName: Chlorophyllum rhacodes
synonyms: [Macrolepiota rhacodes, Chlorophyllum rachodes, Macrolepiota rachodes, Lepiota rhacodes]
edibility: toxic
cautions: []
commonNames:
  en: [Shaggy parasol]
  de: [Safranschirmling, Gemeiner Safranschirmling, Safran-Riesenschirmling]
  fr: [Lépiote déguenillée]
  es: [Apagador menor]
  pl: [Czubajnik czerwieniejący, Czubajka czerwieniejąca]
regions: [northernEurope, centralEurope, southernEurope, easternNorthAmerica, westernNorthAmerica]
hostTrees: []
underside: gills
seasonMonths: [7, 8, 9, 10, 11]
forestTypes: [coniferous, deciduous, mixed]
supportedForSearch: false
rainWindowDays: 21
minRainMm: 60
tempMinC: 10
tempMaxC: 17
humidityMinPct: 80
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its summer and autumn fruiting in rich, shaded litter.
