form: gilled
capShape: hemispherical
capSurface: smooth
decurrent: false
stemShape: bulbous
stemWidth: slender
stemLength: medium
stemSurface: smooth
ring: skirt
volva: none
clustered: false
substrate: grass
colors:
  cap: '#F8F5EE'
  capCenter: '#D8D0C0'
  underside: '#C9A5A0'
  stem: '#F7F3EA'
  stemBase: '#F2CB22'
