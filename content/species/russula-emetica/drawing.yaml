form: gilled
capShape: convex
capSurface: slimy
decurrent: false
stemShape: club
stemWidth: medium
stemLength: medium
stemSurface: smooth
ring: none
volva: none
clustered: false
substrate: moss
colors:
  cap: '#E8483C'
  capCenter: '#C4181A'
  underside: '#FBF8F0'
  stem: '#FBF9F3'
