latinName: Ramaria formosa
synonyms: [Clavaria formosa, Corallium formosum]
edibility: toxic
cautions: []
commonNames:
  en: [Salmon coral, Beautiful clavaria, Yellow-tipped coral]
  de: [Dreifarbige Koralle, Schöne Koralle]
  fr: [Clavaire élégante]
  es: [Ramaria elegante]
  it: [Ditola bella]
  pl: [Koralówka strojna]
regions:
  [northernEurope, centralEurope, southernEurope, easternNorthAmerica, westernNorthAmerica, asia]
hostTrees: [beech, oak]
underside: none
seasonMonths: [7, 8, 9, 10]
forestTypes: [deciduous, mixed]
supportedForSearch: false
rainWindowDays: 26
minRainMm: 75
tempMinC: 11
tempMaxC: 18
humidityMinPct: 80
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its late-summer and autumn season with beech.
