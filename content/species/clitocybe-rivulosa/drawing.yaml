form: gilled
capShape: depressed
capSurface: zoned
decurrent: true
stemShape: equal
stemWidth: slender
stemLength: short
stemSurface: smooth
ring: none
volva: none
clustered: false
substrate: grass
colors:
  cap: '#F4EFE6'
  capCenter: '#DECBB8'
  capMarks: '#CDB49E'
  underside: '#EDE3D2'
  stem: '#EBE0CF'
