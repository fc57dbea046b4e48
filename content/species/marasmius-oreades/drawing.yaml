form: gilled
capShape: umbonate
capSurface: smooth
decurrent: false
stemShape: equal
stemWidth: thin
stemLength: medium
stemSurface: smooth
ring: none
volva: none
clustered: false
substrate: grass
colors:
  cap: '#E8CFA0'
  capCenter: '#C4924F'
  underside: '#F2E6C8'
  stem: '#E8D6B0'
