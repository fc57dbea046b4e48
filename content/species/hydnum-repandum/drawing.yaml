form: toothed
capShape: flat
capSurface: smooth
decurrent: false
stemShape: equal
stemWidth: stout
stemLength: short
stemSurface: smooth
ring: none
volva: none
clustered: false
substrate: moss
colors:
  cap: '#F4D8A4'
  capCenter: '#E6B270'
  underside: '#F5E4BE'
  stem: '#F7EDD6'
