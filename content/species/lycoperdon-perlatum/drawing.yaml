form: puffball
capShape: none
capSurface: warty
decurrent: false
stemShape: tapering
stemWidth: stout
stemLength: medium
stemSurface: dotted
ring: none
volva: none
clustered: false
substrate: moss
colors:
  cap: '#F6EFDC'
  capCenter: '#E2CFA6'
  capMarks: '#B89C70'
  underside: '#EBDFC2'
  stem: '#F0E6CC'
