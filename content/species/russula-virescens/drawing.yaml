form: gilled
capShape: flat
capSurface: cracked
decurrent: false
stemShape: equal
stemWidth: stout
stemLength: short
stemSurface: smooth
ring: none
volva: none
clustered: false
substrate: leaves
colors:
  cap: '#CFDAB8'
  capCenter: '#A4BC94'
  capMarks: '#6E9872'
  underside: '#F7F2DE'
  stem: '#F8F5EA'
