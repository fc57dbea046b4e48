form: gilled
capShape: conical
capSurface: fibrous
decurrent: false
stemShape: club
stemWidth: slender
stemLength: long
stemSurface: banded
ring: none
volva: none
clustered: false
substrate: moss
colors:
  cap: '#CC7C38'
  capCenter: '#A6511F'
  underside: '#B0622A'
  stem: '#C98240'
  stemMarks: '#E8C46E'
