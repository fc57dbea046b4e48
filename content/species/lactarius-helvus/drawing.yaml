form: gilled
capShape: depressed
capSurface: smooth
decurrent: true
stemShape: equal
stemWidth: medium
stemLength: medium
stemSurface: smooth
ring: none
volva: none
clustered: false
substrate: moss
colors:
  cap: '#D6B08C'
  capCenter: '#B98860'
  underside: '#E8CC98'
  stem: '#D9AE84'
