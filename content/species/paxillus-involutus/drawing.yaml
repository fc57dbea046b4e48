form: gilled
capShape: depressed
capSurface: smooth
decurrent: true
stemShape: equal
stemWidth: medium
stemLength: short
stemSurface: fibrous
ring: none
volva: none
clustered: false
substrate: moss
colors:
  cap: '#B48E58'
  capCenter: '#805430'
  underside: '#C9A25A'
  stem: '#BE9C6C'
