form: cup
capShape: none
capSurface: smooth
decurrent: false
stemShape: none
stemWidth: none
stemLength: none
stemSurface: none
ring: none
volva: none
clustered: false
substrate: moss
colors:
  cap: '#B692C0'
  capCenter: '#6C467E'
  underside: '#F0EADE'
  stem: '#F0EADE'
