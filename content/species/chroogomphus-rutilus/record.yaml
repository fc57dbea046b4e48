latinName: Chroogomphus rutilus
synonyms: [Gomphidius rutilus, Gomphidius viscidus]
edibility: edible
cautions: []
commonNames:
  en: [Copper spike, Pine spike]
  de: [Kupferroter Gelbfuß]
  fr: [Gomphide visqueux]
  es: [Pata de perdiz]
  it: [Chiodello]
  pl: [Klejek lepki]
regions: [northernEurope, centralEurope, southernEurope, asia]
hostTrees: [pine]
underside: gills
seasonMonths: [8, 9, 10, 11]
forestTypes: [coniferous, mixed]
supportedForSearch: true
rainWindowDays: 21
minRainMm: 70
tempMinC: 10
tempMaxC: 15
humidityMinPct: 84
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from the season of the Suillus boletes on which it depends. Adjusted by replay over German weather records.
