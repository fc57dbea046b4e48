form: gilled
capShape: bell
capSurface: slimy
decurrent: false
stemShape: equal
stemWidth: medium
stemLength: short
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
