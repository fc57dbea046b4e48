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
substrate: leaves
colors:
  cap: '#64432C'
  capCenter: '#35231A'
  underside: '#F0E8CC'
  stem: '#CDA674'
  stemMarks: '#96693C'
