form: morel
capShape: ovoid
capSurface: pitted
decurrent: false
stemShape: club
stemWidth: stout
stemLength: medium
stemSurface: smooth
ring: none
volva: none
clustered: false
substrate: grass
colors:
  cap: '#DCB874'
  capCenter: '#80582A'
  underside: '#F0E4C4'
  stem: '#F3E9CE'
