latinName: Cortinarius orellanus
synonyms: [Dermocybe orellana, Cortinarius rutilans]
edibility: deadly
cautions: []
commonNames:
  en: [Fool's webcap]
  de: [Orangefuchsiger Raukopf, Orangefuchsiger Schleierling]
  fr: [Cortinaire couleur de rocou, Cortinaire des montagnes]
  es: [Cortinario de montaña]
  it: [Cortinario orellano]
  pl: [Zasłonak rudy]
regions: [northernEurope, centralEurope, southernEurope]
hostTrees: [oak, beech, chestnut, hornbeam, pine]
underside: gills
seasonMonths: [8, 9, 10, 11]
forestTypes: [deciduous, mixed]
supportedForSearch: false
rainWindowDays: 21
minRainMm: 60
tempMinC: 11
tempMaxC: 18
humidityMinPct: 76
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its autumn fruiting in warm, acid oak woods.
