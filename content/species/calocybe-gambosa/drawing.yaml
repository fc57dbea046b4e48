form: gilled
capShape: convex
capSurface: smooth
decurrent: false
stemShape: equal
stemWidth: stout
stemLength: short
stemSurface: smooth
ring: none
volva: none
clustered: false
substrate: grass
colors:
  cap: '#F6EED8'
  capCenter: '#E6D2A6'
  underside: '#F6F0DE'
  stem: '#F4EDDA'
