description: A large, dense bolete of hemlock woods with the build of a cep. That resemblance causes poisonings in north-eastern North America in most years.
features:
  cap: 8–20 cm, convex with an inrolled edge, dry, yellow-brown to cinnamon.
  gills: Very fine pale yellow pores that slowly bruise blue-green, then brown.
  stem: 7–12 cm, thick, cream to pale yellow with reddish traces; smooth, or netted only at the very top.
  sporePrint: Olive brown.
  flesh: Pale yellow and very firm, turning slightly and sometimes only patchily blue; seldom has maggots.
habitat: With eastern hemlock, from the Great Lakes to New England and eastern Canada.
toxicity:
  effect: An unidentified toxin causes hours of violent vomiting and diarrhoea, even after cooking. Fluid loss can need hospital treatment.
  onset: Usually after 2–4 hours.
lookAlikes: {}
