form: chanterelle
capShape: depressed
capSurface: smooth
decurrent: true
stemShape: tapering
stemWidth: slender
stemLength: medium
stemSurface: smooth
ring: none
volva: none
clustered: false
substrate: moss
colors:
  cap: '#EC5A30'
  capCenter: '#D63A1E'
  underside: '#F08458'
  stem: '#EA643A'
