form: chanterelle
capShape: funnel
capSurface: scaly
decurrent: true
stemShape: tapering
stemWidth: stout
stemLength: long
stemSurface: smooth
ring: none
volva: none
clustered: false
substrate: moss
colors:
  cap: '#F09440'
  capCenter: '#DA5E20'
  capMarks: '#C8501A'
  underside: '#F0E0B8'
  stem: '#F0E2BE'
