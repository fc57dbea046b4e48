latinName: Gyromitra infula
synonyms: [Helvella infula, Paragyromitra infula]
edibility: toxic
cautions: []
commonNames:
  en: [Hooded false morel, Pouched false morel, Elfin saddle]
  de: [Bischofsmütze]
  fr: [Gyromitre en turban]
  pl: [Piestrzenica infułowata]
regions:
  [northernEurope, centralEurope, southernEurope, easternNorthAmerica, westernNorthAmerica, asia]
hostTrees: [spruce, pine, fir, aspen]
underside: none
seasonMonths: [8, 9, 10, 11]
forestTypes: [coniferous, mixed]
supportedForSearch: false
rainWindowDays: 24
minRainMm: 60
tempMinC: 6
tempMaxC: 13
humidityMinPct: 84
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its autumn season in cool conifer forest.
