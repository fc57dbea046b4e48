form: ear
capShape: none
capSurface: wrinkled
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
  cap: '#AE6A4A'
  capCenter: '#6E3626'
  underside: '#CC9678'
  stem: '#A2644C'
