form: gilled
capShape: convex
capSurface: slimy
decurrent: true
stemShape: barrel
stemWidth: medium
stemLength: medium
stemSurface: banded
ring: zone
volva: none
clustered: false
substrate: moss
colors:
  cap: '#AC9474'
  capCenter: '#624A34'
  underside: '#F7F3E6'
  stem: '#F3EFE2'
  stemMarks: '#A89C80'
