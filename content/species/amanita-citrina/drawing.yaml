form: gilled
capShape: convex
capSurface: patchy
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
  cap: '#F0ECBC'
  capCenter: '#E0D88A'
  capMarks: '#D8C8A0'
  underside: '#F7F4E2'
  stem: '#F4F0D4'
