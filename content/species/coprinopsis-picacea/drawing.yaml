form: gilled
capShape: bell
capSurface: patchy
decurrent: false
stemShape: club
stemWidth: slender
stemLength: long
stemSurface: smooth
ring: none
volva: none
clustered: false
substrate: leaves
colors:
  cap: '#3E342E'
  capCenter: '#55402F'
  capMarks: '#F5F1E6'
  underside: '#26211F'
  stem: '#F6F3EC'
