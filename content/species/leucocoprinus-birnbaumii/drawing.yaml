form: gilled
capShape: bell
capSurface: scaly
decurrent: false
stemShape: club
stemWidth: thin
stemLength: long
stemSurface: smooth
ring: band
volva: none
clustered: true
substrate: soil
colors:
  cap: '#F7E868'
  capCenter: '#E8C630'
  capMarks: '#DDBC2C'
  underside: '#F6EC98'
  stem: '#F5E46C'
