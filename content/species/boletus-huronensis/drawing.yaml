form: bolete
capShape: hemispherical
capSurface: smooth
decurrent: false
stemShape: club
stemWidth: stout
stemLength: medium
stemSurface: smooth
ring: none
volva: none
clustered: false
substrate: moss
colors:
  cap: '#D2A45C'
  capCenter: '#AC7038'
  underside: '#E8CE52'
  stem: '#F0E0A0'
  stemBase: '#CFA070'
