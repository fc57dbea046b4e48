form: stinkhorn
capShape: bell
capSurface: pitted
decurrent: false
stemShape: equal
stemWidth: medium
stemLength: long
stemSurface: dotted
ring: none
volva: sac
clustered: false
substrate: leaves
colors:
  cap: '#6C6E3E'
  capCenter: '#33381E'
  underside: '#F7F3E6'
  stem: '#FAF7EC'
  volva: '#EFE4CC'
