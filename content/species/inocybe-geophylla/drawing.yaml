form: gilled
capShape: conical
capSurface: fibrous
decurrent: false
stemShape: equal
stemWidth: thin
stemLength: medium
stemSurface: smooth
ring: none
volva: none
clustered: false
substrate: moss
colors:
  cap: '#F7F3EA'
  capCenter: '#E9DEC4'
  underside: '#BBA88A'
  stem: '#F4F0E6'
