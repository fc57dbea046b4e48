form: gilled
capShape: convex
capSurface: grooved
decurrent: false
stemShape: equal
stemWidth: medium
stemLength: medium
stemSurface: smooth
ring: skirt
volva: sac
clustered: false
substrate: leaves
colors:
  cap: '#F2922A'
  capCenter: '#DC4A18'
  underside: '#F4CC48'
  stem: '#F3CB4E'
