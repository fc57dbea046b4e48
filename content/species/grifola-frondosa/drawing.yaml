form: rosette
capShape: fan
capSurface: fibrous
decurrent: true
stemShape: none
stemWidth: none
stemLength: none
stemSurface: none
ring: none
volva: none
clustered: true
substrate: leaves
colors:
  cap: '#A8967E'
  capCenter: '#665442'
  underside: '#F2EBDA'
  stem: '#EFE7D4'
