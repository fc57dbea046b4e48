latinName: Tricholoma matsutake
synonyms: [Tricholoma nauseosum, Armillaria matsutake]
edibility: edible
cautions: []
commonNames:
  en: [Matsutake, Spicy knight, Pine mushroom]
  de: [Matsutake, Krokodilritterling]
  fr: [Matsutaké]
  es: [Matsutake]
  it: [Matsutake]
  pl: [Gąska sosnowa]
regions: [northernEurope, centralEurope, asia]
hostTrees: [pine, spruce]
underside: gills
seasonMonths: [8, 9, 10]
forestTypes: [coniferous]
supportedForSearch: true
rainWindowDays: 30
minRainMm: 115
tempMinC: 10
tempMaxC: 15
humidityMinPct: 84
frostTolerant: false
requirementsBasis:
  kind: estimate
  note: The upper temperature agrees with the onset of fruiting at a ground temperature of about 15 °C in a cold region of Japan (abstract at https://www.jstage.jst.go.jp/article/msb/28/2/28_80/_article/-char/en). Rain and humidity are estimated.
