form: gilled
capShape: flat
capSurface: smooth
decurrent: true
stemShape: club
stemWidth: medium
stemLength: medium
stemSurface: fibrous
ring: none
volva: none
clustered: false
substrate: leaves
colors:
  cap: '#C2BBB0'
  capCenter: '#8C857C'
  underside: '#F0E8D0'
  stem: '#DAD3C4'
