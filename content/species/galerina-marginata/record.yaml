latinName: Galerina marginata
synonyms: [Galerina autumnalis, Galerina unicolor, Galerina venenata, Pholiota marginata]
edibility: deadly
cautions: []
commonNames:
  en: [Funeral bell, Deadly galerina, Autumn skullcap]
  de: [Gifthäubling, Nadelholzhäubling]
  fr: [Galère marginée]
  es: [Galerina mortal]
  pl: [Hełmówka jadowita, Hełmówka obrzeżona]
regions:
  [
    northernEurope,
    centralEurope,
    southernEurope,
    easternNorthAmerica,
    westernNorthAmerica,
    asia,
    southernHemisphere,
  ]
hostTrees: [spruce, pine, fir, beech, douglasFir]
underside: gills
seasonMonths: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]
forestTypes: [coniferous, deciduous, mixed]
supportedForSearch: false
rainWindowDays: 18
minRainMm: 50
tempMinC: 6
tempMaxC: 14
humidityMinPct: 84
frostTolerant: true
requirementsBasis:
  kind: estimate
  note: Estimated from its autumn peak on wet dead wood; it also appears in spring and mild winters.
