form: trumpet
capShape: funnel
capSurface: fibrous
decurrent: true
stemShape: tapering
stemWidth: medium
stemLength: long
stemSurface: smooth
ring: none
volva: none
clustered: true
substrate: leaves
colors:
  cap: '#574C46'
  capCenter: '#171413'
  underside: '#94928F'
  stem: '#706E6E'
  stemBase: '#37322F'
