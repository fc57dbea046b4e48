form: puffball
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
substrate: grass
colors:
  cap: '#F4EEDE'
  capCenter: '#FFFEFA'
  underside: '#FFFFFC'
  stem: '#F4EEDE'
