form: gilled
capShape: convex
capSurface: smooth
decurrent: false
stemShape: bulbous
stemWidth: medium
stemLength: medium
stemSurface: scaly
ring: skirt
volva: sac
clustered: false
substrate: soil
colors:
  cap: '#FAF6EA'
  capCenter: '#EEE4CC'
  underside: '#F7F1DE'
  stem: '#F9F5E9'
  volva: '#D6934C'
