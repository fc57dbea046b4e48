form: gilled
capShape: conical
capSurface: grooved
decurrent: false
stemShape: equal
stemWidth: thin
stemLength: long
stemSurface: fibrous
ring: band
volva: none
clustered: false
substrate: soil
colors:
  cap: '#CC9654'
  capCenter: '#985422'
  underside: '#B47A3C'
  stem: '#DEC296'
  stemBase: '#866040'
