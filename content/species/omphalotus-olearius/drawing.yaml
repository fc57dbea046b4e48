form: gilled
capShape: funnel
capSurface: fibrous
decurrent: true
stemShape: tapering
stemWidth: slender
stemLength: medium
stemSurface: fibrous
ring: none
volva: none
clustered: true
substrate: wood
colors:
  cap: '#E0802A'
  capCenter: '#A04418'
  underside: '#F0A02C'
  stem: '#E69A3A'
  stemBase: '#A8602A'
