latinName: Hebeloma crustuliniforme
synonyms: [Agaricus crustuliniformis]
edibility: toxic
cautions: []
commonNames:
  en: [Poison pie, Poisonpie, Fairy cakes]
  de: [Tonblasser Fälbling, Tongrauer Tränenfälbling]
  fr: [Hébélome croûte de pain, Hébélome échaudé]
  pl: [Włośnianka rosista]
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
hostTrees: [birch, beech, oak, poplar, willow, spruce]
underside: gills
seasonMonths: [8, 9, 10, 11]
forestTypes: [deciduous, mixed, coniferous]
supportedForSearch: false
rainWindowDays: 21
minRainMm: 55
tempMinC: 8
tempMaxC: 15
humidityMinPct: 80
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its autumn fruiting in damp grass under trees.
