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
  cap: '#EEE2CA'
  capCenter: '#CDB692'
  underside: '#F7F1E0'
  stem: '#F5EFDF'
