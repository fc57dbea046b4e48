form: gilled
capShape: convex
capSurface: warty
decurrent: false
stemShape: bulbous
stemWidth: slender
stemLength: medium
stemSurface: smooth
ring: band
volva: rim
clustered: false
substrate: leaves
colors:
  cap: '#A8845A'
  capCenter: '#5F4226'
  capMarks: '#FFFFFA'
  underside: '#FAF7EE'
  stem: '#F9F6EE'
