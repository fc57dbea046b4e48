form: truffle
capShape: none
capSurface: warty
decurrent: false
stemShape: none
stemWidth: none
stemLength: none
stemSurface: none
ring: none
volva: none
clustered: false
substrate: soil
colors:
  cap: '#40352C'
  capCenter: '#1F1915'
  underside: '#BE9E70'
  stem: '#40352C'
