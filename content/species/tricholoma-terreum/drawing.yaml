form: gilled
capShape: umbonate
capSurface: fibrous
decurrent: false
stemShape: equal
stemWidth: slender
stemLength: short
stemSurface: smooth
ring: none
volva: none
clustered: false
substrate: moss
colors:
  cap: '#A6A29C'
  capCenter: '#66625E'
  capMarks: '#504C4A'
  underside: '#DEDEDA'
  stem: '#F0EEE8'
