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
  cap: '#A09C9A'
  capCenter: '#66666E'
  underside: '#F3EDDE'
  stem: '#F3EEE0'
