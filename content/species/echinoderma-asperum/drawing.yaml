form: gilled
capShape: umbonate
capSurface: scaly
decurrent: false
stemShape: bulbous
stemWidth: slender
stemLength: medium
stemSurface: fibrous
ring: skirt
volva: none
clustered: false
substrate: leaves
colors:
  cap: '#E0C5A0'
  capCenter: '#8C5630'
  capMarks: '#5E3820'
  underside: '#F8F3E6'
  stem: '#EBDDC6'
