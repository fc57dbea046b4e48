form: gilled
capShape: flat
capSurface: smooth
decurrent: false
stemShape: bulbous
stemWidth: slender
stemLength: medium
stemSurface: smooth
ring: skirt
volva: sac
clustered: false
substrate: leaves
colors:
  cap: '#FDFCF7'
  capCenter: '#F1E9D2'
  underside: '#F9F6EE'
  stem: '#FBF9F3'
