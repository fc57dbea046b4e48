latinName: Amanita bisporigera
synonyms: [Amanitina bisporigera]
edibility: deadly
cautions: []
commonNames:
  en: [Eastern destroying angel, North American destroying angel, Death angel]
  fr: [Amanite bisporigène]
regions: [easternNorthAmerica]
hostTrees: [oak, beech, pine, hemlock]
underside: gills
seasonMonths: [6, 7, 8, 9, 10]
forestTypes: [deciduous, mixed]
supportedForSearch: false
rainWindowDays: 21
minRainMm: 65
tempMinC: 17
tempMaxC: 24
humidityMinPct: 76
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its summer fruiting in humid eastern hardwoods.
