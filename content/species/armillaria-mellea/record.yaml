latinName: Armillaria mellea
synonyms: [Armillariella mellea, Agaricus melleus, Clitocybe mellea]
edibility: edible
cautions: [poisonousRaw, withAlcohol]
commonNames:
  en: [Honey fungus, Honey mushroom]
  de: [Honiggelber Hallimasch, Hallimasch]
  fr: [Armillaire couleur de miel]
  es: [Armilaria color de miel]
  it: [Chiodino, Famigliola buona]
  pl: [Opieńka miodowa]
regions:
  [northernEurope, centralEurope, southernEurope, easternNorthAmerica, westernNorthAmerica, asia]
hostTrees: [oak, beech, fruitTrees, birch, willow]
underside: gills
seasonMonths: [9, 10, 11]
forestTypes: [deciduous, mixed]
supportedForSearch: true
rainWindowDays: 21
minRainMm: 80
tempMinC: 9
tempMaxC: 13
humidityMinPct: 85
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its mass fruiting once moist soil cools in autumn. Adjusted by replay over German weather records.
