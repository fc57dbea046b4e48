form: rosette
capShape: fan
capSurface: zoned
decurrent: true
stemShape: none
stemWidth: none
stemLength: none
stemSurface: none
ring: none
volva: none
clustered: true
substrate: leaves
colors:
  cap: '#CCA060'
  capCenter: '#7C4E28'
  capMarks: '#5A3820'
  underside: '#F0E4C4'
  stem: '#E8D8B4'
