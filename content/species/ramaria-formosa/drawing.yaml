form: coral
capShape: none
capSurface: smooth
decurrent: false
stemShape: tapering
stemWidth: stout
stemLength: short
stemSurface: smooth
ring: none
volva: none
clustered: false
substrate: leaves
colors:
  cap: '#EEA67E'
  capCenter: '#F4D65A'
  underside: '#EEA67E'
  stem: '#F5E2D0'
