form: gilled
capShape: hemispherical
capSurface: slimy
decurrent: false
stemShape: equal
stemWidth: medium
stemLength: medium
stemSurface: smooth
ring: none
volva: none
clustered: false
substrate: grass
colors:
  cap: '#E2341F'
  capCenter: '#C2150F'
  underside: '#F0A038'
  stem: '#E4482A'
  stemBase: '#F2BE42'
