form: gilled
capShape: umbonate
capSurface: smooth
decurrent: false
stemShape: equal
stemWidth: thin
stemLength: long
stemSurface: banded
ring: none
volva: none
clustered: false
substrate: moss
colors:
  cap: '#D9963E'
  capCenter: '#B0642A'
  underside: '#A9622E'
  stem: '#C98A42'
  stemMarks: '#F0D555'
