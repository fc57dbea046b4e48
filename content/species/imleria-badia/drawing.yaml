form: bolete
capShape: convex
capSurface: smooth
decurrent: false
stemShape: equal
stemWidth: medium
stemLength: medium
stemSurface: fibrous
ring: none
volva: none
clustered: false
substrate: moss
colors:
  cap: '#8E502A'
  capCenter: '#562A16'
  underside: '#DED47A'
  stem: '#CFA468'
  stemMarks: '#8E5A2E'
