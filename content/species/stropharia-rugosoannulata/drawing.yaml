form: gilled
capShape: convex
capSurface: smooth
decurrent: false
stemShape: club
stemWidth: medium
stemLength: medium
stemSurface: fibrous
ring: band
volva: none
clustered: false
substrate: soil
colors:
  cap: '#A45A48'
  capCenter: '#72282A'
  underside: '#80748A'
  stem: '#F3ECDA'
