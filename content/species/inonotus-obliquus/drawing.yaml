form: canker
capShape: none
capSurface: cracked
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
  cap: '#39302B'
  capCenter: '#181412'
  underside: '#C47A28'
  stem: '#39302B'
