form: gilled
capShape: umbonate
capSurface: fibrous
decurrent: false
stemShape: equal
stemWidth: medium
stemLength: medium
stemSurface: smooth
ring: none
volva: none
clustered: false
substrate: moss
colors:
  cap: '#9C9A94'
  capCenter: '#434048'
  capMarks: '#2E2C32'
  underside: '#F0EDC8'
  stem: '#F3F0D6'
