latinName: Hericium erinaceus
synonyms: [Hydnum erinaceus, Dryodon erinaceus]
edibility: edible
cautions: []
commonNames:
  en: [Lion's mane, Bearded tooth]
  de: [Igelstachelbart, Löwenmähne]
  fr: [Hydne hérisson, Crinière de lion]
  es: [Melena de león]
  it: [Criniera di leone]
  pl: [Soplówka jeżowata]
regions: [centralEurope, southernEurope, easternNorthAmerica, westernNorthAmerica, asia]
hostTrees: [beech, oak, maple]
underside: teeth
seasonMonths: [8, 9, 10, 11, 12]
forestTypes: [deciduous]
supportedForSearch: false
rainWindowDays: 24
minRainMm: 70
tempMinC: 9
tempMaxC: 16
humidityMinPct: 82
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its autumn season; excluded from search because it is rare and protected in much of Europe.
