form: gilled
capShape: convex
capSurface: scaly
decurrent: false
stemShape: club
stemWidth: stout
stemLength: medium
stemSurface: smooth
ring: none
volva: none
clustered: false
substrate: leaves
colors:
  cap: '#DCD8D0'
  capCenter: '#807A74'
  capMarks: '#6E6864'
  underside: '#F2EDD8'
  stem: '#F4F0E6'
