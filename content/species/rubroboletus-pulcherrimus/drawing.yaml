form: bolete
capShape: hemispherical
capSurface: smooth
decurrent: false
stemShape: club
stemWidth: stout
stemLength: medium
stemSurface: netted
ring: none
volva: none
clustered: false
substrate: moss
colors:
  cap: '#B8746A'
  capCenter: '#8A5A44'
  underside: '#9E1E1E'
  stem: '#E2A888'
  stemMarks: '#A01C22'
