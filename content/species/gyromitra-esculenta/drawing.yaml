form: brain
capShape: lobed
capSurface: wrinkled
decurrent: false
stemShape: equal
stemWidth: stout
stemLength: short
stemSurface: smooth
ring: none
volva: none
clustered: false
substrate: moss
colors:
  cap: '#96502E'
  capCenter: '#4A2016'
  underside: '#E8D8C4'
  stem: '#F0E4D4'
