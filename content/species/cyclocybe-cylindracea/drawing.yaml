form: gilled
capShape: convex
capSurface: smooth
decurrent: false
stemShape: equal
stemWidth: slender
stemLength: long
stemSurface: fibrous
ring: skirt
volva: none
clustered: true
substrate: wood
colors:
  cap: '#EEDFC0'
  capCenter: '#A8743E'
  underside: '#AE8E6A'
  stem: '#F2EAD6'
