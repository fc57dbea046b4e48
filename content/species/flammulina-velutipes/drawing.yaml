form: gilled
capShape: convex
capSurface: slimy
decurrent: false
stemShape: equal
stemWidth: thin
stemLength: medium
stemSurface: smooth
ring: none
volva: none
clustered: true
substrate: wood
colors:
  cap: '#F2B848'
  capCenter: '#CE701E'
  underside: '#F5E4B4'
  stem: '#B87C34'
  stemBase: '#2C1C14'
