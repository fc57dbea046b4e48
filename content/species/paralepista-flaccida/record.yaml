latinName: Paralepista flaccida
synonyms: [Lepista flaccida, Lepista inversa, Clitocybe flaccida, Clitocybe inversa]
edibility: inedible
cautions: []
commonNames:
  en: [Tawny funnel]
  de: [Fuchsiger Röteltrichterling, Fuchsiger Rötelritterling]
  fr: [Clitocybe inversé, Clitocybe flasque]
  es: [Clitocibe invertido]
  pl: [Gąsówka rudawa]
regions: [northernEurope, centralEurope, southernEurope, easternNorthAmerica, westernNorthAmerica]
hostTrees: []
underside: gills
seasonMonths: [9, 10, 11, 12]
forestTypes: [coniferous, deciduous, mixed]
supportedForSearch: false
rainWindowDays: 21
minRainMm: 60
tempMinC: 5
tempMaxC: 12
humidityMinPct: 84
frostTolerant: true
requirementsBasis:
  kind: estimate
  note: Estimated from its late-autumn fruiting in deep litter.
