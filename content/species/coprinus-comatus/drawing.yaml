form: gilled
capShape: ovoid
capSurface: shaggy
decurrent: false
stemShape: equal
stemWidth: slender
stemLength: long
stemSurface: smooth
ring: band
volva: none
clustered: false
substrate: grass
colors:
  cap: '#FAF7F0'
  capCenter: '#D0B288'
  capMarks: '#CDB99C'
  underside: '#463C3C'
  stem: '#F9F7F1'
