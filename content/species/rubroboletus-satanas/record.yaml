latinName: Rubroboletus satanas
synonyms: [Boletus satanas, Suillellus satanas]
edibility: toxic
cautions: []
commonNames:
  en: [Satan's bolete, Devil's bolete]
  de: [Satansröhrling, Satanspilz]
  fr: [Bolet Satan]
  es: [Boleto de Satanás]
  it: [Porcino malefico, Boleto satana]
  pl: [Borowik szatański, Krwistoborowik szatański]
regions: [centralEurope, southernEurope]
hostTrees: [beech, oak, hornbeam, lime, chestnut]
underside: pores
seasonMonths: [7, 8, 9]
forestTypes: [deciduous]
supportedForSearch: false
rainWindowDays: 21
minRainMm: 55
tempMinC: 17
tempMaxC: 23
humidityMinPct: 68
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its fruiting after thunderstorms in hot summers.
