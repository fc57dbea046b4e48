latinName: Coprinopsis atramentaria
synonyms: [Coprinus atramentarius]
edibility: toxic
cautions: [withAlcohol]
commonNames:
  en: [Common inkcap, Tippler's bane, Inky cap]
  de: [Faltentintling, Grauer Faltentintling]
  fr: [Coprin noir d'encre]
  es: [Coprino entintado, Seta antialcohólica]
  it: [Fungo dell'inchiostro]
  pl: [Czernidłak pospolity]
regions:
  [
    northernEurope,
    centralEurope,
    southernEurope,
    easternNorthAmerica,
    westernNorthAmerica,
    asia,
    southernHemisphere,
  ]
hostTrees: []
underside: gills
seasonMonths: [4, 5, 6, 7, 8, 9, 10, 11]
forestTypes: [deciduous, mixed]
supportedForSearch: false
rainWindowDays: 10
minRainMm: 30
tempMinC: 9
tempMaxC: 18
humidityMinPct: 78
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its quick flushes from buried wood after rain.
