form: bracket
capShape: fan
capSurface: zoned
decurrent: false
stemShape: none
stemWidth: none
stemLength: none
stemSurface: none
ring: none
volva: none
clustered: true
substrate: wood
colors:
  cap: '#CCA46C'
  capCenter: '#7A5234'
  capMarks: '#2E3648'
  underside: '#F5EEDA'
  stem: '#A07848'
