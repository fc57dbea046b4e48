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
  capCenter: '#E8DAB8'
  capMarks: '#FBF6E8'
  underside: '#FFFFFC'
  stem: '#F0E6CC'
