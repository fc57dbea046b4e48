form: gilled
capShape: convex
capSurface: warty
decurrent: false
stemShape: bulbous
stemWidth: slender
stemLength: medium
stemSurface: smooth
ring: skirt
volva: belts
clustered: false
substrate: moss
colors:
  cap: '#A9743A'
  capCenter: '#5E3A1E'
  capMarks: '#F0E0A8'
  underside: '#FAF4E2'
  stem: '#F5ECCE'
