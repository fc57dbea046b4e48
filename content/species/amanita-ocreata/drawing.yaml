form: gilled
capShape: convex
capSurface: smooth
decurrent: false
stemShape: bulbous
stemWidth: medium
stemLength: medium
stemSurface: smooth
ring: skirt
volva: sac
clustered: false
substrate: leaves
colors:
  cap: '#FBF8EF'
  capCenter: '#EAD9B4'
  underside: '#F8F5EC'
  stem: '#FAF7EE'
