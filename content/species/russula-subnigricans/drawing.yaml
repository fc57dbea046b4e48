form: gilled
capShape: depressed
capSurface: smooth
decurrent: false
stemShape: equal
stemWidth: stout
stemLength: short
stemSurface: smooth
ring: none
volva: none
clustered: false
substrate: leaves
colors:
  cap: '#A0907C'
  capCenter: '#6C5C4E'
  underside: '#EAD8B8'
  stem: '#BDB09E'
