latinName: Volvariella volvacea
synonyms: [Volvaria volvacea, Agaricus volvaceus]
edibility: edible
cautions: [poisonousRaw]
commonNames:
  en: [Paddy straw mushroom, Straw mushroom]
  de: [Reisstrohpilz, Dunkelstreifiger Scheidling, Strohpilz]
  fr: [Volvaire cultivée, Volvaire volvacée]
  es: [Seta de la paja]
  it: [Fungo di paglia]
  pl: [Pochwiak wielkopochwowy]
regions: [centralEurope, southernEurope, easternNorthAmerica, asia, southernHemisphere]
hostTrees: []
underside: gills
seasonMonths: [6, 7, 8, 9]
forestTypes: []
supportedForSearch: false
rainWindowDays: 10
minRainMm: 40
tempMinC: 25
tempMaxC: 33
humidityMinPct: 80
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from the high temperatures at which it is cultivated.
