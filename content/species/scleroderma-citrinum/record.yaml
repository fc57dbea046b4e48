latinName: Scleroderma citrinum
synonyms: [Scleroderma aurantium, Scleroderma vulgare]
edibility: toxic
cautions: []
commonNames:
  en: [Common earthball, Pigskin poison puffball]
  de: [Dickschaliger Kartoffelbovist, Kartoffelbovist]
  fr: [Scléroderme commun, Scléroderme citrin]
  es: [Escleroderma amarilla]
  pl: [Tęgoskór cytrynowy, Tęgoskór pospolity]
regions:
  [northernEurope, centralEurope, southernEurope, easternNorthAmerica, westernNorthAmerica, asia]
hostTrees: [oak, birch, pine, beech]
underside: none
seasonMonths: [7, 8, 9, 10, 11]
forestTypes: [coniferous, deciduous, mixed]
supportedForSearch: false
rainWindowDays: 24
minRainMm: 45
tempMinC: 10
tempMaxC: 18
humidityMinPct: 74
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its long season on dry, acid ground.
