form: gilled
capShape: bell
capSurface: grooved
decurrent: false
stemShape: equal
stemWidth: slender
stemLength: long
stemSurface: smooth
ring: none
volva: none
clustered: true
substrate: grass
colors:
  cap: '#B4B0A8'
  capCenter: '#8F8068'
  underside: '#3F3834'
  stem: '#F3F0E8'
