form: gilled
capShape: convex
capSurface: warty
decurrent: false
stemShape: bulbous
stemWidth: slender
stemLength: medium
stemSurface: smooth
ring: skirt
volva: rim
clustered: false
substrate: leaves
colors:
  cap: '#F6F3EA'
  capCenter: '#E9E2CE'
  capMarks: '#FFFFFF'
  underside: '#F8F4E8'
  stem: '#FBF9F2'
