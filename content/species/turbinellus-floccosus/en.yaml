description: A tall orange vase lined with woolly scales and wrinkled cream outside. Despite some of its names, it is not related to the chanterelles.
features:
  cap: 5–15 cm, a deep funnel, orange to red-orange, with coarse soft scales inside.
  gills: Shallow, forking wrinkles, cream to buff, running almost to the base.
  stem: 5–12 cm, merging with the cap and becoming hollow.
  sporePrint: Ochre brown.
  flesh: White and fibrous, unchanging; faint earthy smell.
habitat: On the ground in damp conifer forest, especially with fir and hemlock.
toxicity:
  effect: Norcaperatic acid causes nausea, vomiting and diarrhoea, which can be severe.
  onset: Often delayed, by as much as 8–14 hours.
lookAlikes: {}
