form: gilled
capShape: umbonate
capSurface: grooved
decurrent: false
stemShape: equal
stemWidth: slender
stemLength: long
stemSurface: banded
ring: skirt
volva: sac
clustered: false
substrate: leaves
colors:
  cap: '#F5921E'
  capCenter: '#D42410'
  underside: '#F5CE50'
  stem: '#F5CA45'
  stemMarks: '#E8862A'
