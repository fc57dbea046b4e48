form: coral
capShape: none
capSurface: smooth
decurrent: false
stemShape: barrel
stemWidth: stout
stemLength: short
stemSurface: smooth
ring: none
volva: none
clustered: false
substrate: leaves
colors:
  cap: '#EED8C0'
  capCenter: '#B04660'
  underside: '#EED8C0'
  stem: '#F8F2E4'
