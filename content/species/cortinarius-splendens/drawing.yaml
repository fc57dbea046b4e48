form: gilled
capShape: convex
capSurface: slimy
decurrent: false
stemShape: bulbous
stemWidth: medium
stemLength: short
stemSurface: fibrous
ring: zone
volva: none
clustered: false
substrate: leaves
colors:
  cap: '#F0CE30'
  capCenter: '#B0782A'
  underside: '#DDB42C'
  stem: '#F0D23E'
  stemMarks: '#A5652A'
