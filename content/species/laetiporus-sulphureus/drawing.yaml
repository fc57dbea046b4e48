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
  cap: '#F8B232'
  capCenter: '#EE7420'
  capMarks: '#F28C34'
  underside: '#F8E04A'
  stem: '#F6C83C'
