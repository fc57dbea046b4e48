description: Ein stämmiger, cremeweißer Frühlingspilz mit aufdringlichem Geruch nach feuchtem Mehl. Der Ziegelrote Risspilz erscheint in denselben Wochen an denselben Stellen.
features:
  cap: 5–12 cm, weiß bis creme oder blass ocker, dick, glatt und matt, mit eingerolltem Rand.
  gills: Weiß bis creme, schmal, sehr gedrängt und am Stiel ausgebuchtet.
  stem: 3–8 cm, weiß, dick und voll, ohne Ring und Scheide.
  sporePrint: Weiß.
  flesh: Weiß und fest, nie rötend. Riecht stark nach Mehl oder Gurke.
habitat: In Ringen in lichten Laubwäldern, Hecken, Parks und auf alten Weiden, besonders auf Kalk.
lookAlikes: {}
