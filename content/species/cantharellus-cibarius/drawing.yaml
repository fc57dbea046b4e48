form: chanterelle
capShape: depressed
capSurface: smooth
decurrent: true
stemShape: tapering
stemWidth: stout
stemLength: short
stemSurface: smooth
ring: none
volva: none
clustered: false
substrate: moss
colors:
  cap: '#F7C232'
  capCenter: '#E8A01C'
  underside: '#F5BE3A'
  stem: '#F6CC58'
