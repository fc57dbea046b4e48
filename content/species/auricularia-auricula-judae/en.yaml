description: Rubbery, red-brown ears on dead elder branches. They shrink to hard black crusts in dry weather and swell again after rain, in any month.
features:
  cap: 3–10 cm, ear-shaped and facing downwards; the outside is tan to red-brown and finely velvety.
  gills: None; the inner face is smooth and shiny, with vein-like folds.
  stem: None; attached at the back or side.
  sporePrint: White.
  flesh: Thin, translucent, gelatinous but elastic; almost no smell.
habitat: On dead and dying elder, also on beech, ash and sycamore, in damp, shaded woods.
toxicity:
  effect: Close relatives slow blood clotting, which matters most for people on blood thinners. Specimens left soaking for long can grow bacteria that make a life-threatening toxin.
  onset: Clotting is affected within hours; bacterial poisoning begins within 12 hours.
lookAlikes: {}
