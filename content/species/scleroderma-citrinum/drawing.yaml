form: puffball
capShape: none
capSurface: cracked
decurrent: false
stemShape: none
stemWidth: none
stemLength: none
stemSurface: none
ring: none
volva: none
clustered: false
substrate: moss
colors:
  cap: '#E2C878'
  capCenter: '#EBD696'
  capMarks: '#A67C38'
  underside: '#2E2636'
  stem: '#D9C07A'
