form: gilled
capShape: conical
capSurface: fibrous
decurrent: false
stemShape: equal
stemWidth: slender
stemLength: medium
stemSurface: smooth
ring: none
volva: sac
clustered: false
substrate: soil
colors:
  cap: '#C4BAAC'
  capCenter: '#605448'
  underside: '#E0B4A2'
  stem: '#F5F0E4'
  volva: '#92826E'
