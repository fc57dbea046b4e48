form: gilled
capShape: convex
capSurface: smooth
decurrent: false
stemShape: bulbous
stemWidth: slender
stemLength: long
stemSurface: smooth
ring: skirt
volva: sac
clustered: false
substrate: leaves
colors:
  cap: '#FDFCF7'
  capCenter: '#F3EEDF'
  underside: '#F8F5EC'
  stem: '#FBF9F2'
