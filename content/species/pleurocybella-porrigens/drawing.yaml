form: oyster
capShape: fan
capSurface: smooth
decurrent: true
stemShape: none
stemWidth: none
stemLength: none
stemSurface: none
ring: none
volva: none
clustered: true
substrate: wood
colors:
  cap: '#FEFDF9'
  capCenter: '#F3F0E6'
  underside: '#FAF8F0'
  stem: '#FAF8F0'
