form: beard
capShape: none
capSurface: shaggy
decurrent: false
stemShape: none
stemWidth: none
stemLength: none
stemSurface: none
ring: none
volva: none
clustered: false
substrate: wood
colors:
  cap: '#FBF5E4'
  capCenter: '#EAD8B0'
  underside: '#F5EBD0'
  stem: '#F5EBD0'
