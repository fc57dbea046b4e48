form: gilled
capShape: convex
capSurface: slimy
decurrent: true
stemShape: tapering
stemWidth: slender
stemLength: long
stemSurface: smooth
ring: none
volva: none
clustered: false
substrate: leaves
colors:
  cap: '#FBF9F0'
  capCenter: '#F1EBD6'
  underside: '#F8F4E6'
  stem: '#F9F6EC'
