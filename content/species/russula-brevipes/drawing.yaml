form: gilled
capShape: funnel
capSurface: smooth
decurrent: true
stemShape: equal
stemWidth: stout
stemLength: short
stemSurface: smooth
ring: none
volva: none
clustered: false
substrate: moss
colors:
  cap: '#F4EEDE'
  capCenter: '#DAC69E'
  underside: '#F3F0E2'
  stem: '#F5F1E6'
