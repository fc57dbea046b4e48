form: gilled
capShape: funnel
capSurface: smooth
decurrent: true
stemShape: equal
stemWidth: slender
stemLength: medium
stemSurface: smooth
ring: none
volva: none
clustered: false
substrate: moss
colors:
  cap: '#F4B044'
  capCenter: '#D27420'
  underside: '#F0801E'
  stem: '#E8962E'
  stemBase: '#B86C2A'
