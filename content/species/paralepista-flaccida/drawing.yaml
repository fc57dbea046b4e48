form: gilled
capShape: funnel
capSurface: smooth
decurrent: true
stemShape: equal
stemWidth: slender
stemLength: short
stemSurface: smooth
ring: none
volva: none
clustered: false
substrate: leaves
colors:
  cap: '#DB9650'
  capCenter: '#B4602A'
  underside: '#EDD0A0'
  stem: '#E0B680'
