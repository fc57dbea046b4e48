form: gilled
capShape: depressed
capSurface: smooth
decurrent: true
stemShape: equal
stemWidth: medium
stemLength: short
stemSurface: smooth
ring: none
volva: none
clustered: false
substrate: moss
colors:
  cap: '#E4C294'
  capCenter: '#C68C58'
  underside: '#F0DFBC'
  stem: '#E9D4B0'
