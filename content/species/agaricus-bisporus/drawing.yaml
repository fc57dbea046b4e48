form: gilled
capShape: hemispherical
capSurface: scaly
decurrent: false
stemShape: equal
stemWidth: stout
stemLength: short
stemSurface: smooth
ring: band
volva: none
clustered: false
substrate: soil
colors:
  cap: '#EADCC8'
  capCenter: '#C7A682'
  capMarks: '#B8946F'
  underside: '#8F655A'
  stem: '#F4EEE2'
