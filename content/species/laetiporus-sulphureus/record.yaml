latinName: Laetiporus sulphureus
synonyms: [Polyporus sulphureus, Boletus sulphureus]
edibility: edible
cautions: [poisonousRaw]
commonNames:
  en: [Chicken-of-the-woods, Sulphur shelf, Sulphur polypore]
  de: [Schwefelporling, Gemeiner Schwefelporling]
  fr: [Polypore soufré]
  es: [Pollo del bosque, Políporo azufrado]
  it: [Poliporo sulfureo]
  pl: [Żółciak siarkowy]
regions: [northernEurope, centralEurope, southernEurope, easternNorthAmerica]
hostTrees: [oak, willow, fruitTrees, chestnut, poplar, yew]
underside: pores
seasonMonths: [5, 6, 7, 8, 9]
forestTypes: [deciduous, mixed]
supportedForSearch: true
rainWindowDays: 18
minRainMm: 60
tempMinC: 13
tempMaxC: 19
humidityMinPct: 79
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its late-spring and late-summer flushes; it draws water from the trunk, so rain matters less than the score suggests. Adjusted by replay over German weather records.
