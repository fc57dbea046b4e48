form: gilled
capShape: convex
capSurface: smooth
decurrent: false
stemShape: equal
stemWidth: slender
stemLength: medium
stemSurface: fibrous
ring: band
volva: none
clustered: false
substrate: soil
colors:
  cap: '#EBD9B0'
  capCenter: '#CDA868'
  underside: '#A88C6C'
  stem: '#F0E6D0'
