latinName: Lycoperdon perlatum
synonyms: [Lycoperdon gemmatum]
edibility: edible
cautions: []
commonNames:
  en: [Common puffball, Gem-studded puffball]
  de: [Flaschenstäubling, Flaschenbovist]
  fr: [Vesse-de-loup perlée]
  es: [Pedo de lobo, Cuesco de lobo]
  it: [Vescia gemmata]
  pl: [Purchawka chropowata]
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
hostTrees: [spruce, pine, beech, oak]
underside: none
seasonMonths: [7, 8, 9, 10, 11]
forestTypes: [coniferous, deciduous, mixed]
supportedForSearch: true
rainWindowDays: 18
minRainMm: 60
tempMinC: 10
tempMaxC: 16
humidityMinPct: 82
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its growth in leaf litter that has stayed moist for two to three weeks.
