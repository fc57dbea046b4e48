latinName: Craterellus lutescens
synonyms: [Cantharellus lutescens, Cantharellus aurora, Cantharellus xanthopus]
edibility: edible
cautions: []
commonNames:
  en: [Yellow foot]
  de: [Gelbe Kraterelle, Goldstieliger Leistling, Starkriechender Pfifferling]
  fr: [Chanterelle jaunissante]
  es: [Trompeta amarilla, Angula de monte]
  it: [Finferla gialla]
  pl: [Pieprznik żółtawy, Pieprznik żyłkowany]
regions: [northernEurope, centralEurope, southernEurope, easternNorthAmerica]
hostTrees: [pine, spruce, fir]
underside: ridges
seasonMonths: [8, 9, 10, 11]
forestTypes: [coniferous, mixed]
supportedForSearch: true
rainWindowDays: 30
minRainMm: 95
tempMinC: 8
tempMaxC: 13
humidityMinPct: 86
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its autumn season in wet, mossy pine forest.
