form: morel
capShape: bell
capSurface: wrinkled
decurrent: false
stemShape: equal
stemWidth: medium
stemLength: long
stemSurface: banded
ring: none
volva: none
clustered: false
substrate: leaves
colors:
  cap: '#C0944E'
  capCenter: '#6A4620'
  underside: '#F0E4C4'
  stem: '#F5ECD4'
  stemMarks: '#E0CFA8'
