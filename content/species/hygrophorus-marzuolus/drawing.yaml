form: gilled
capShape: depressed
capSurface: smooth
decurrent: true
stemShape: equal
stemWidth: stout
stemLength: short
stemSurface: fibrous
ring: none
volva: none
clustered: false
substrate: moss
colors:
  cap: '#8C8A88'
  capCenter: '#403E40'
  underside: '#DEDEDA'
  stem: '#E4E3DE'
