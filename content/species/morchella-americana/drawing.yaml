form: morel
capShape: ovoid
capSurface: pitted
decurrent: false
stemShape: club
stemWidth: stout
stemLength: short
stemSurface: smooth
ring: none
volva: none
clustered: false
substrate: leaves
colors:
  cap: '#E8CE8E'
  capCenter: '#A07C3C'
  underside: '#F3E9CE'
  stem: '#F6EED6'
