form: bolete
capShape: convex
capSurface: slimy
decurrent: false
stemShape: equal
stemWidth: medium
stemLength: short
stemSurface: dotted
ring: none
volva: none
clustered: false
substrate: moss
colors:
  cap: '#D6964A'
  capCenter: '#AA5E28'
  underside: '#F0DC78'
  stem: '#F4EAB4'
  stemMarks: '#B08850'
