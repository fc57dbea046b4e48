latinName: Stropharia rugosoannulata
synonyms: [Stropharia ferrii, Psilocybe rugosoannulata, Naematoloma rugosoannulatum]
edibility: edible
cautions: [poisonousRaw]
commonNames:
  en: [Wine cap, Wine roundhead, King stropharia, Garden giant]
  de: [Riesenträuschling, Rotbrauner Riesenträuschling, Kulturträuschling]
  fr: [Strophaire à anneau rugueux, Strophaire rouge vin]
  pl: [Pierścieniak uprawny]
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
seasonMonths: [5, 6, 7, 8, 9, 10]
forestTypes: []
supportedForSearch: false
rainWindowDays: 14
minRainMm: 45
tempMinC: 13
tempMaxC: 20
humidityMinPct: 76
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its spring and autumn flushes in woodchip beds.
