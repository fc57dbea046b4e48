form: gilled
capShape: depressed
capSurface: smooth
decurrent: true
stemShape: tapering
stemWidth: slender
stemLength: long
stemSurface: fibrous
ring: none
volva: none
clustered: true
substrate: wood
colors:
  cap: '#F7A01E'
  capCenter: '#E67812'
  underside: '#F5A226'
  stem: '#F4A838'
