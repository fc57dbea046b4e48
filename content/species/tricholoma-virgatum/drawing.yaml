form: gilled
capShape: conical
capSurface: fibrous
decurrent: false
stemShape: club
stemWidth: slender
stemLength: medium
stemSurface: fibrous
ring: none
volva: none
clustered: false
substrate: moss
colors:
  cap: '#BDBDC0'
  capCenter: '#77767E'
  capMarks: '#55545C'
  underside: '#E2E1DE'
  stem: '#F1F0EC'
