form: brain
capShape: saddle
capSurface: smooth
decurrent: false
stemShape: equal
stemWidth: medium
stemLength: medium
stemSurface: smooth
ring: none
volva: none
clustered: false
substrate: moss
colors:
  cap: '#AE6A3A'
  capCenter: '#6C361C'
  underside: '#E8D4C0'
  stem: '#E6D0C2'
