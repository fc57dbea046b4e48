form: gilled
capShape: conical
capSurface: smooth
decurrent: false
stemShape: bulbous
stemWidth: slender
stemLength: long
stemSurface: scaly
ring: skirt
volva: sac
clustered: false
substrate: moss
colors:
  cap: '#FDFCF8'
  capCenter: '#F4F0E4'
  underside: '#F9F7F0'
  stem: '#FCFAF5'
