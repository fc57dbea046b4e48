form: morel
capShape: conical
capSurface: pitted
decurrent: false
stemShape: equal
stemWidth: stout
stemLength: short
stemSurface: smooth
ring: none
volva: none
clustered: false
substrate: soil
colors:
  cap: '#40332A'
  capCenter: '#9A7C54'
  underside: '#EADDC0'
  stem: '#F0E5CC'
