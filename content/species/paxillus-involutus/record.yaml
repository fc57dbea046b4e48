latinName: Paxillus involutus
synonyms: [Agaricus involutus, Omphalia involuta]
edibility: deadly
cautions: []
commonNames:
  en: [Brown rollrim, Poison pax]
  de: [Kahler Krempling]
  fr: [Paxille enroulé]
  es: [Paxilo enrollado]
  it: [Paxillo involuto]
  pl: [Krowiak podwinięty, Olszówka]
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
hostTrees: [birch, spruce, pine, oak, poplar]
underside: gills
seasonMonths: [7, 8, 9, 10, 11]
forestTypes: [coniferous, deciduous, mixed]
supportedForSearch: false
rainWindowDays: 21
minRainMm: 45
tempMinC: 8
tempMaxC: 17
humidityMinPct: 78
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its long season from summer to late autumn.
