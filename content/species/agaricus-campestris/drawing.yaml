form: gilled
capShape: convex
capSurface: smooth
decurrent: false
stemShape: tapering
stemWidth: medium
stemLength: short
stemSurface: smooth
ring: zone
volva: none
clustered: false
substrate: grass
colors:
  cap: '#FAF6EE'
  capCenter: '#EBE0D0'
  underside: '#CC8C88'
  stem: '#F6F1E8'
  stemMarks: '#D6C8B6'
