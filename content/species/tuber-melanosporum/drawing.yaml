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
  cap: '#412C26'
  capCenter: '#1C1311'
  underside: '#352830'
  stem: '#412C26'
