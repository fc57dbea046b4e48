latinName: Tricholoma matsutake
synonyms: [Tricholoma nauseosum, Armillaria matsutake]
edibility: edible
cautions: []
commonNames:
  en: [Matsutake, Spicy knight, Pine mushroom]
  de: [Matsutake, Krokodilritterling]
  fr: [Matsutaké]
  es: [Matsutake]
  it: [Matsutake]
  pl: [Gąska sosnowa]
regions: [northernEurope, centralEurope, asia]
hostTrees: [pine, spruce]
underside: gills
seasonMonths: [8, 9, 10]
forestTypes: [coniferous]
supportedForSearch: true
rainWindowDays: 30
minRainMm: 100
tempMinC: 9
tempMaxC: 15
humidityMinPct: 82
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its fruiting as the soil cools after a wet late summer.
