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
  cap: '#A07848'
  capCenter: '#3E342E'
  capMarks: '#485668'
  underside: '#F5EEDA'
  stem: '#A07848'
