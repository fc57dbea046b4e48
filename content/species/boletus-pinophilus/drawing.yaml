form: bolete
capShape: hemispherical
capSurface: smooth
decurrent: false
stemShape: barrel
stemWidth: stout
stemLength: medium
stemSurface: netted
ring: none
volva: none
clustered: false
substrate: moss
colors:
  cap: '#96482F'
  capCenter: '#5E241C'
  underside: '#EADFAE'
  stem: '#CC9C74'
  stemMarks: '#F4E6D0'
