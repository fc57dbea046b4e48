form: bolete
capShape: convex
capSurface: smooth
decurrent: false
stemShape: club
stemWidth: medium
stemLength: long
stemSurface: scabrous
ring: none
volva: none
clustered: false
substrate: moss
colors:
  cap: '#B08C64'
  capCenter: '#7E5A3A'
  underside: '#E0D8C6'
  stem: '#EFEADE'
  stemMarks: '#35302C'
