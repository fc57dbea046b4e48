form: gilled
capShape: flat
capSurface: smooth
decurrent: false
stemShape: bulbous
stemWidth: slender
stemLength: long
stemSurface: scaly
ring: skirt
volva: sac
clustered: false
substrate: leaves
colors:
  cap: '#FCFAF2'
  capCenter: '#F1E9D0'
  underside: '#F8F4EA'
  stem: '#FAF7EE'
