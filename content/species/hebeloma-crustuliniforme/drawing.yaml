form: gilled
capShape: convex
capSurface: slimy
decurrent: false
stemShape: equal
stemWidth: medium
stemLength: medium
stemSurface: dotted
ring: none
volva: none
clustered: false
substrate: leaves
colors:
  cap: '#EDDDBC'
  capCenter: '#CBA46E'
  underside: '#B39674'
  stem: '#F2EBDA'
  stemMarks: '#CDBF9F'
