latinName: Inonotus obliquus
synonyms: [Fuscoporia obliqua, Poria obliqua, Phellinus obliquus]
edibility: inedible
cautions: []
commonNames:
  en: [Chaga, Cinder conk]
  de: [Schiefer Schillerporling, Chaga]
  fr: [Polypore oblique, Chaga]
  es: [Chaga]
  it: [Chaga]
  pl: [Błyskoporek podkorowy, Czaga]
regions: [northernEurope, centralEurope, easternNorthAmerica, westernNorthAmerica, asia]
hostTrees: [birch, alder]
underside: none
seasonMonths: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]
forestTypes: [deciduous, mixed]
supportedForSearch: false
rainWindowDays: 30
minRainMm: 30
tempMinC: 0
tempMaxC: 18
humidityMinPct: 70
frostTolerant: true
requirementsBasis:
  kind: estimate
  note: 'Nominal values: the growth is perennial and does not follow the weather.'
