form: chanterelle
capShape: funnel
capSurface: fibrous
decurrent: true
stemShape: equal
stemWidth: slender
stemLength: long
stemSurface: smooth
ring: none
volva: none
clustered: true
substrate: moss
colors:
  cap: '#A07E4C'
  capCenter: '#54402A'
  underside: '#C2B498'
  stem: '#DDB23E'
