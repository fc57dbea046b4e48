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
  cap: '#A2644C'
  capCenter: '#5A2E24'
  underside: '#BC8670'
  stem: '#A2644C'
