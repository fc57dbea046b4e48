form: truffle
capShape: none
capSurface: smooth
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
  cap: '#DCC28C'
  capCenter: '#BC9C60'
  underside: '#C8A488'
  stem: '#DCC28C'
