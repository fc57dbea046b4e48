latinName: Turbinellus floccosus
synonyms: [Gomphus floccosus, Cantharellus floccosus]
edibility: toxic
cautions: []
commonNames:
  en: [Scaly vase, Woolly chanterelle, Scaly chanterelle]
  fr: [Chanterelle à flocons]
  es: [Corneta]
regions: [easternNorthAmerica, westernNorthAmerica, asia]
hostTrees: [fir, hemlock, douglasFir, spruce, pine]
underside: ridges
seasonMonths: [7, 8, 9, 10, 11]
forestTypes: [coniferous, mixed]
supportedForSearch: false
rainWindowDays: 28
minRainMm: 85
tempMinC: 9
tempMaxC: 17
humidityMinPct: 80
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from the season that it shares with North American chanterelles.
