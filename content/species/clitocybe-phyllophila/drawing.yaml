form: gilled
capShape: depressed
capSurface: smooth
decurrent: true
stemShape: equal
stemWidth: slender
stemLength: medium
stemSurface: smooth
ring: none
volva: none
clustered: false
substrate: leaves
colors:
  cap: '#F8F5EE'
  capCenter: '#E8DCCB'
  underside: '#F1E6D6'
  stem: '#EBE2D2'
