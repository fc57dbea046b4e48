latinName: Omphalotus olearius
synonyms: [Clitocybe olearia, Pleurotus olearius]
edibility: toxic
cautions: []
commonNames:
  en: [Jack-o'-lantern]
  de: [Ölbaumtrichterling, Dunkler Ölbaumtrichterling]
  fr: [Pleurote de l'olivier, Clitocybe de l'olivier]
  es: [Seta de olivo]
  it: [Fungo dell'olivo]
  pl: [Kielichowiec pomarańczowy]
regions: [centralEurope, southernEurope]
hostTrees: [olive, oak, chestnut]
underside: gills
seasonMonths: [7, 8, 9, 10, 11]
forestTypes: [deciduous]
supportedForSearch: false
rainWindowDays: 21
minRainMm: 55
tempMinC: 14
tempMaxC: 22
humidityMinPct: 70
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its season after late-summer rain around the Mediterranean.
