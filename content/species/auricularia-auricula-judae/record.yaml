latinName: Auricularia auricula-judae
synonyms: [Auricularia auricula, Hirneola auricula-judae, Tremella auricula-judae]
edibility: edible
cautions: []
commonNames:
  en: [Jelly ear, Wood ear]
  de: [Judasohr, Holunderpilz]
  fr: [Oreille de Judas]
  es: [Oreja de Judas]
  it: [Orecchio di Giuda]
  pl: [Uszak bzowy]
regions: [northernEurope, centralEurope, southernEurope]
hostTrees: [elder, beech, ash, maple]
underside: smooth
seasonMonths: [1, 2, 3, 4, 9, 10, 11, 12]
forestTypes: [deciduous, mixed]
supportedForSearch: true
rainWindowDays: 10
minRainMm: 30
tempMinC: 5
tempMaxC: 11
humidityMinPct: 88
frostTolerant: true
requirementsBasis:
  kind: estimate
  note: Estimated from its swelling within days of rain in the cool half of the year. Adjusted by replay over German weather records.
