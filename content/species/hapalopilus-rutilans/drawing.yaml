form: bracket
capShape: fan
capSurface: smooth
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
  cap: '#D8A068'
  capCenter: '#B87442'
  underside: '#B87E50'
  stem: '#C88E58'
