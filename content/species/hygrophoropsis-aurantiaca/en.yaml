description: A soft orange funnel of conifer litter that passes for a chanterelle from above. Underneath it has thin gills that fork again and again.
features:
  cap: 2–8 cm, shallowly funnelled with an inrolled edge, finely felty, orange with a darker centre.
  gills: Thin, crowded, repeatedly forked, deep orange, running down the stem.
  stem: 3–6 cm, slender, pliable, orange, browner towards the base.
  sporePrint: White to cream.
  flesh: Soft, thin, yellowish to pale orange; no apricot smell.
habitat: On needle litter, rotten conifer wood and wood chips, and on heaths.
toxicity:
  effect: Causes nausea, cramps and diarrhoea in some people, possibly through its high content of the sugar alcohol arabitol.
  onset: From 30 minutes to 4 hours.
lookAlikes:
  omphalotus-illudens: The false chanterelle is small and felty, with repeatedly forked gills. The eastern jack-o'-lantern is much larger, has unforked gills and forms dense clumps on broadleaf wood.
