latinName: Calocybe gambosa
synonyms: [Tricholoma gambosum, Tricholoma georgii, Calocybe georgii, Lyophyllum gambosum]
edibility: edible
cautions: []
commonNames:
  en: [St George's mushroom]
  de: [Maipilz, Mairitterling, Georgsritterling]
  fr: [Tricholome de la Saint-Georges, Mousseron de printemps]
  es: [Seta de San Jorge, Perrechico]
  it: [Prugnolo, Fungo di San Giorgio]
  pl: [Gęśnica wiosenna, Majówka wiosenna]
regions: [northernEurope, centralEurope, southernEurope, asia]
hostTrees: []
underside: gills
seasonMonths: [4, 5, 6]
forestTypes: [deciduous, mixed]
supportedForSearch: true
rainWindowDays: 21
minRainMm: 55
tempMinC: 9
tempMaxC: 14
humidityMinPct: 74
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its fruiting after spring rain as the soil warms.
