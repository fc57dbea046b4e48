form: bolete
capShape: hemispherical
capSurface: smooth
decurrent: false
stemShape: club
stemWidth: medium
stemLength: long
stemSurface: scabrous
ring: none
volva: none
clustered: false
substrate: leaves
colors:
  cap: '#E07A2E'
  capCenter: '#BC4A1A'
  underside: '#EBE2CC'
  stem: '#F3EDDE'
  stemMarks: '#84482A'
