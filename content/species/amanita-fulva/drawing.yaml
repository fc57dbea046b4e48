form: gilled
capShape: umbonate
capSurface: grooved
decurrent: false
stemShape: equal
stemWidth: slender
stemLength: long
stemSurface: smooth
ring: none
volva: sac
clustered: false
substrate: moss
colors:
  cap: '#D89A58'
  capCenter: '#8F4A20'
  underside: '#F8F3E6'
  stem: '#F0E2CC'
  volva: '#EDD3B0'
