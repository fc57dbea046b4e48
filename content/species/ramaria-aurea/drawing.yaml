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
substrate: moss
colors:
  cap: '#EDB436'
  capCenter: '#F7D648'
  underside: '#EDB436'
  stem: '#F6ECCC'
