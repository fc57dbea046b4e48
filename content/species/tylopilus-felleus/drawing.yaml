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
  cap: '#CCA672'
  capCenter: '#A47C48'
  underside: '#EBC4BA'
  stem: '#DCC490'
  stemMarks: '#5C3E20'
