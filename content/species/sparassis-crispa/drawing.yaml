form: cauliflower
capShape: none
capSurface: wrinkled
decurrent: false
stemShape: none
stemWidth: none
stemLength: none
stemSurface: none
ring: none
volva: none
clustered: false
substrate: moss
colors:
  cap: '#F6E8C0'
  capCenter: '#C49E5A'
  underside: '#F6E8C0'
  stem: '#EBD9AC'
