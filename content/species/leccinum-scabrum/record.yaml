latinName: Leccinum scabrum
synonyms: [Boletus scaber, Krombholzia scabra]
edibility: edible
cautions: [poisonousRaw]
commonNames:
  en: [Brown birch bolete, Birch bolete]
  de: [Birkenpilz, Gemeiner Birkenpilz]
  fr: [Bolet rude]
  es: [Boleto del abedul]
  it: [Porcinello grigio]
  pl: [Koźlarz babka]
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
hostTrees: [birch]
underside: pores
seasonMonths: [6, 7, 8, 9, 10]
forestTypes: [deciduous, mixed]
supportedForSearch: true
rainWindowDays: 18
minRainMm: 65
tempMinC: 11
tempMaxC: 17
humidityMinPct: 80
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its quick response to rain between early summer and autumn.
