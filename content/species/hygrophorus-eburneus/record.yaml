latinName: Hygrophorus eburneus
synonyms: [Limacium eburneum, Agaricus eburneus]
edibility: edible
cautions: []
commonNames:
  en: [Ivory woodwax, Ivory waxy cap, Cowboy's handkerchief]
  de: [Elfenbeinschneckling]
  fr: [Hygrophore blanc d'ivoire]
  es: [Higróforo marfil]
  it: [Igroforo eburneo]
  pl: [Wodnicha biała]
regions:
  [northernEurope, centralEurope, southernEurope, easternNorthAmerica, westernNorthAmerica, asia]
hostTrees: [beech, oak]
underside: gills
seasonMonths: [9, 10, 11]
forestTypes: [deciduous, mixed]
supportedForSearch: true
rainWindowDays: 26
minRainMm: 100
tempMinC: 9
tempMaxC: 13
humidityMinPct: 86
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its autumn fruiting in cool, thoroughly wet beech litter.
