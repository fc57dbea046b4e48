form: gilled
capShape: umbonate
capSurface: grooved
decurrent: false
stemShape: equal
stemWidth: thin
stemLength: long
stemSurface: smooth
ring: none
volva: none
clustered: false
substrate: leaves
colors:
  cap: '#DCC2D6'
  capCenter: '#B48CB0'
  underside: '#EBDFE8'
  stem: '#CFB0C8'
