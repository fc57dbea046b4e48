latinName: Cortinarius splendens
synonyms: [Calonarius splendens, Phlegmacium splendens]
edibility: deadly
cautions: []
commonNames:
  en: [Splendid webcap]
  de: [Schöngelber Klumpfuß, Leuchtendgelber Klumpfuß]
  fr: [Cortinaire resplendissant, Cortinaire éclatant]
regions: [northernEurope, centralEurope, southernEurope]
hostTrees: [beech]
underside: gills
seasonMonths: [9, 10, 11]
forestTypes: [deciduous]
supportedForSearch: false
rainWindowDays: 24
minRainMm: 70
tempMinC: 8
tempMaxC: 15
humidityMinPct: 80
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its autumn fruiting in beech woods on limestone.
