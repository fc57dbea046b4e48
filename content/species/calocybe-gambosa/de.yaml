description: Ein stämmiger, cremeweißer Frühlingspilz mit aufdringlichem Geruch nach feuchtem Mehl. Der Ziegelrote Risspilz erscheint in denselben Wochen an denselben Stellen.
features:
  cap: 5–12 cm, weiß bis creme oder blass ocker, dick, glatt und matt, mit eingerolltem Rand.
  gills: Weiß bis creme, schmal, sehr gedrängt und am Stiel ausgebuchtet.
  stem: 3–8 cm, weiß, dick und voll, ohne Ring und Scheide.
  sporePrint: Weiß.
  flesh: Weiß und fest, nie rötend. Riecht stark nach Mehl oder Gurke.
habitat: In Ringen in lichten Laubwäldern, Hecken, Parks und auf alten Weiden, besonders auf Kalk.
lookAlikes:
  inosperma-erubescens: Der Maipilz hat einen glatten, gewölbten Hut, weiße Sporen, Mehlgeruch und rötet nie. Der Ziegelrote Risspilz hat einen kegeligen, faserigen Hut, braune Sporen und läuft langsam ziegelrot an; jung ist er noch weiß.
  entoloma-sinuatum: Beide riechen nach Mehl. Der Maipilz hat sehr gedrängte weiße Lamellen und weiße Sporen; der Riesenrötling hat entferntere, gelbliche, dann lachsrosa Lamellen, rosa Sporen und erscheint meist später im Jahr.
  amanita-verna: Der Maipilz hat ausgebuchtete Lamellen, einen kahlen Stiel und Mehlgeruch. Der ebenfalls weiße Frühlings-Knollenblätterpilz hat freie Lamellen, einen Ring und eine Scheide.
  clitocybe-rivulosa: Beide bilden Ringe im Gras. Der Maipilz ist dickfleischig und hat ausgebuchtete Lamellen; der Rinnigbereifte Trichterling ist klein und dünn, mit bereiftem Hut und kurz herablaufenden Lamellen.
