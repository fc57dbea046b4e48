form: gilled
capShape: depressed
capSurface: smooth
decurrent: true
stemShape: tapering
stemWidth: medium
stemLength: short
stemSurface: smooth
ring: none
volva: none
clustered: false
substrate: moss
colors:
  cap: '#F3F0E8'
  capCenter: '#DEDAD0'
  underside: '#E9C8B8'
  stem: '#F1EDE4'
