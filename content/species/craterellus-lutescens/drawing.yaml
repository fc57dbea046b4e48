form: trumpet
capShape: funnel
capSurface: fibrous
decurrent: true
stemShape: tapering
stemWidth: slender
stemLength: long
stemSurface: smooth
ring: none
volva: none
clustered: true
substrate: moss
colors:
  cap: '#9C7240'
  capCenter: '#4C3420'
  underside: '#F0C07C'
  stem: '#F2A62A'
