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
  cap: '#E8501F'
  capCenter: '#C01812'
  capMarks: '#FFF9E8'
  underside: '#FAF6EA'
  stem: '#FAF6EC'
