latinName: Grifola frondosa
synonyms: [Polyporus frondosus, Boletus frondosus]
edibility: edible
cautions: []
commonNames:
  en: [Hen-of-the-woods, Maitake, Sheep's head]
  de: [Klapperschwamm, Maitake]
  fr: [Polypore en touffe, Poule des bois]
  es: [Maitake, Gallina de los bosques]
  it: [Grifola, Maitake]
  pl: [Żagwica listkowata]
regions: [northernEurope, centralEurope, southernEurope, easternNorthAmerica, asia]
hostTrees: [oak, chestnut, beech, maple]
underside: pores
seasonMonths: [8, 9, 10]
forestTypes: [deciduous, mixed]
supportedForSearch: true
rainWindowDays: 21
minRainMm: 80
tempMinC: 11
tempMaxC: 16
humidityMinPct: 85
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its appearance with the first cool, wet weeks after summer. Adjusted by replay over German weather records.
