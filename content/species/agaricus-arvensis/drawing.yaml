form: gilled
capShape: convex
capSurface: smooth
decurrent: false
stemShape: club
stemWidth: medium
stemLength: medium
stemSurface: smooth
ring: skirt
volva: none
clustered: false
substrate: grass
colors:
  cap: '#F7F2E4'
  capCenter: '#EADBAA'
  underside: '#C4A39A'
  stem: '#F5F0E2'
