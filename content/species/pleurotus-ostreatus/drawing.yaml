form: oyster
capShape: fan
capSurface: smooth
decurrent: true
stemShape: tapering
stemWidth: medium
stemLength: short
stemSurface: smooth
ring: none
volva: none
clustered: true
substrate: wood
colors:
  cap: '#ACA6A2'
  capCenter: '#6E6A70'
  underside: '#F3EDDE'
  stem: '#F3EEE0'
