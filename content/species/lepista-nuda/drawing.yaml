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
  cap: '#B496B8'
  capCenter: '#9A7478'
  underside: '#A88AC4'
  stem: '#B6A2C8'
  stemMarks: '#E0D6EC'
