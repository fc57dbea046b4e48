form: gilled
capShape: flat
capSurface: smooth
decurrent: false
stemShape: club
stemWidth: medium
stemLength: short
stemSurface: fibrous
ring: none
volva: none
clustered: false
substrate: leaves
colors:
  cap: '#A98CB8'
  capCenter: '#94707A'
  underside: '#A484C4'
  stem: '#AE98C6'
  stemMarks: '#E0D6EC'
