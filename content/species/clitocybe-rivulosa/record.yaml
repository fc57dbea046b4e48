latinName: Clitocybe rivulosa
synonyms: [Clitocybe dealbata, Collybia rivulosa]
edibility: deadly
cautions: []
commonNames:
  en: [Fool's funnel, Ivory funnel, False champignon, Sweating mushroom]
  de: [Rinnigbereifter Trichterling, Feldtrichterling]
  fr: [Clitocybe du bord des routes, Clitocybe blanchi]
  es: [Clitocibe blanco]
  pl: [Lejkówka jadowita, Lejkówka strumykowa]
regions: [northernEurope, centralEurope, southernEurope, easternNorthAmerica, westernNorthAmerica]
hostTrees: []
underside: gills
seasonMonths: [7, 8, 9, 10, 11]
forestTypes: []
supportedForSearch: false
rainWindowDays: 14
minRainMm: 40
tempMinC: 9
tempMaxC: 17
humidityMinPct: 78
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its summer and autumn fruiting in short turf.
