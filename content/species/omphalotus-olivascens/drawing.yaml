form: gilled
capShape: depressed
capSurface: fibrous
decurrent: true
stemShape: tapering
stemWidth: slender
stemLength: medium
stemSurface: fibrous
ring: none
volva: none
clustered: true
substrate: wood
colors:
  cap: '#CE8E34'
  capCenter: '#8E6A26'
  underside: '#BCA03A'
  stem: '#B0963C'
  stemBase: '#6E6428'
