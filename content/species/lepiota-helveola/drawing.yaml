form: gilled
capShape: umbonate
capSurface: scaly
decurrent: false
stemShape: equal
stemWidth: thin
stemLength: short
stemSurface: fibrous
ring: band
volva: none
clustered: false
substrate: grass
colors:
  cap: '#F0DCCB'
  capCenter: '#AE6E52'
  capMarks: '#BC8064'
  underside: '#F8F3E6'
  stem: '#E8CDBE'
