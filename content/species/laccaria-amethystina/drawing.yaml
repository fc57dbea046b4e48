form: gilled
capShape: flat
capSurface: smooth
decurrent: false
stemShape: equal
stemWidth: thin
stemLength: long
stemSurface: fibrous
ring: none
volva: none
clustered: false
substrate: leaves
colors:
  cap: '#9468B4'
  capCenter: '#683E8C'
  underside: '#7A489E'
  stem: '#8A62A8'
  stemMarks: '#CDB8DE'
