form: gilled
capShape: depressed
capSurface: smooth
decurrent: false
stemShape: equal
stemWidth: medium
stemLength: medium
stemSurface: smooth
ring: none
volva: none
clustered: false
substrate: leaves
colors:
  cap: '#866892'
  capCenter: '#566650'
  underside: '#FAF7EE'
  stem: '#FAF7F0'
