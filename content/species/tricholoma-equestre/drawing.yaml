form: gilled
capShape: flat
capSurface: fibrous
decurrent: false
stemShape: equal
stemWidth: medium
stemLength: short
stemSurface: smooth
ring: none
volva: none
clustered: false
substrate: moss
colors:
  cap: '#E6CA3E'
  capCenter: '#A47A2A'
  capMarks: '#9C742C'
  underside: '#F0DA3E'
  stem: '#EDDA68'
