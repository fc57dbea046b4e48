form: bracket
capShape: fan
capSurface: slimy
decurrent: false
stemShape: none
stemWidth: none
stemLength: none
stemSurface: none
ring: none
volva: none
clustered: false
substrate: wood
colors:
  cap: '#C8483A'
  capCenter: '#7C1C1E'
  underside: '#F0CEAC'
  stem: '#B0403A'
