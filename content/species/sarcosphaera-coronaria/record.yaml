latinName: Sarcosphaera coronaria
synonyms: [Sarcosphaera crassa, Sarcosphaera eximia, Peziza coronaria]
edibility: deadly
cautions: []
commonNames:
  en: [Violet crowncup, Pink crown]
  de: [Kronenbecherling, Violetter Kronenbecherling]
  fr: [Pézize couronnée, Pézize étoilée]
  es: [Peziza estrellada]
  pl: [Koronica ozdobna]
regions:
  [northernEurope, centralEurope, southernEurope, easternNorthAmerica, westernNorthAmerica, asia]
hostTrees: [pine, spruce, fir, beech]
underside: none
seasonMonths: [4, 5, 6]
forestTypes: [coniferous, mixed]
supportedForSearch: false
rainWindowDays: 28
minRainMm: 60
tempMinC: 8
tempMaxC: 15
humidityMinPct: 72
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its late-spring season on limestone.
