form: gilled
capShape: umbonate
capSurface: fibrous
decurrent: false
stemShape: club
stemWidth: medium
stemLength: medium
stemSurface: fibrous
ring: none
volva: none
clustered: false
substrate: leaves
colors:
  cap: '#E2DAC6'
  capCenter: '#BDB198'
  underside: '#E8BC8E'
  stem: '#F4F0E4'
