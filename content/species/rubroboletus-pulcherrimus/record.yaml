latinName: Rubroboletus pulcherrimus
synonyms: [Boletus pulcherrimus, Suillellus pulcherrimus]
edibility: deadly
cautions: []
commonNames:
  en: [Red-pored bolete]
regions: [westernNorthAmerica]
hostTrees: [fir, douglasFir, hemlock, oak]
underside: pores
seasonMonths: [8, 9, 10, 11, 12]
forestTypes: [coniferous, mixed]
supportedForSearch: false
rainWindowDays: 26
minRainMm: 80
tempMinC: 9
tempMaxC: 16
humidityMinPct: 80
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: Estimated from its autumn season on the Pacific coast.
