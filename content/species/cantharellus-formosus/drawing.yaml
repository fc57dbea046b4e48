form: chanterelle
capShape: funnel
capSurface: smooth
decurrent: true
stemShape: tapering
stemWidth: medium
stemLength: medium
stemSurface: smooth
ring: none
volva: none
clustered: false
substrate: moss
colors:
  cap: '#F0B040'
  capCenter: '#D28E34'
  underside: '#F4CC90'
  stem: '#F2C468'
