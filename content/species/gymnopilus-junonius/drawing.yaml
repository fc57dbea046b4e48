form: gilled
capShape: convex
capSurface: fibrous
decurrent: false
stemShape: barrel
stemWidth: medium
stemLength: medium
stemSurface: fibrous
ring: band
volva: none
clustered: true
substrate: wood
colors:
  cap: '#EDA636'
  capCenter: '#D27A1E'
  underside: '#CE8A34'
  stem: '#E6B456'
  stemMarks: '#A85E22'
