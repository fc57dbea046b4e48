form: gilled
capShape: hemispherical
capSurface: fibrous
decurrent: false
stemShape: club
stemWidth: stout
stemLength: medium
stemSurface: fibrous
ring: zone
volva: none
clustered: false
substrate: moss
colors:
  cap: '#C9B8DA'
  capCenter: '#B5A0C4'
  underside: '#B9803F'
  stem: '#C6B5D8'
  stemMarks: '#A6754C'
