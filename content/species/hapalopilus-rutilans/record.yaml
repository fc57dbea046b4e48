latinName: Hapalopilus rutilans
synonyms: [Hapalopilus nidulans, Polyporus rutilans, Polyporus nidulans]
edibility: toxic
cautions: []
commonNames:
  en: [Cinnamon bracket, Tender nesting polypore]
  de: [Zimtfarbener Weichporling]
  fr: [Polypore rutilant]
  pl: [Miękusz rabarbarowy]
regions:
  [northernEurope, centralEurope, southernEurope, easternNorthAmerica, westernNorthAmerica, asia]
hostTrees: [oak, hazel, birch, beech, fir]
underside: pores
seasonMonths: [6, 7, 8, 9, 10, 11]
forestTypes: [deciduous, mixed]
supportedForSearch: false
rainWindowDays: 21
minRainMm: 45
tempMinC: 11
tempMaxC: 19
humidityMinPct: 76
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its summer and autumn growth on dead branches.
