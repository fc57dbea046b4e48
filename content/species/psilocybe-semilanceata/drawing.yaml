form: gilled
capShape: bell
capSurface: grooved
decurrent: false
stemShape: equal
stemWidth: thin
stemLength: long
stemSurface: smooth
ring: none
volva: none
clustered: false
substrate: grass
colors:
  cap: '#D2BC8A'
  capCenter: '#A8844C'
  underside: '#54423E'
  stem: '#E6D8B6'
