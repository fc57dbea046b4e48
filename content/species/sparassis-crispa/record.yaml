latinName: Sparassis crispa
synonyms: [Clavaria crispa]
edibility: edible
cautions: []
commonNames:
  en: [Cauliflower fungus, Wood cauliflower]
  de: [Krause Glucke, Fette Henne]
  fr: [Sparassis crépu, Morille des pins]
  es: [Seta coliflor]
  it: [Sparasside crespa]
  pl: [Siedzuń sosnowy, Szmaciak gałęzisty]
regions: [northernEurope, centralEurope, southernEurope, asia]
hostTrees: [pine, douglasFir, larch, spruce]
underside: none
seasonMonths: [8, 9, 10, 11]
forestTypes: [coniferous, mixed]
supportedForSearch: true
rainWindowDays: 26
minRainMm: 85
tempMinC: 11
tempMaxC: 16
humidityMinPct: 83
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its early-autumn peak on pine roots. Adjusted by replay over German weather records.
