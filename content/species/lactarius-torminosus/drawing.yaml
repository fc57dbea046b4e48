form: gilled
capShape: depressed
capSurface: woolly
decurrent: true
stemShape: equal
stemWidth: medium
stemLength: short
stemSurface: smooth
ring: none
volva: none
clustered: false
substrate: moss
colors:
  cap: '#F2C8B8'
  capCenter: '#DE9680'
  capMarks: '#C87462'
  underside: '#F5E0CC'
  stem: '#F3DCCC'
