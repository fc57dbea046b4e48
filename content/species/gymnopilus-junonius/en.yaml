description: Big golden-orange clumps at the foot of trees, dusted with their own rusty spores. The name covers several closely related species around the world.
features:
  cap: 5–20 cm, convex, dry, golden to tawny orange, with fine flat fibres or scales.
  gills: Crowded, yellow, later bright rust, broadly attached.
  stem: 6–20 cm, stout and spindle-shaped, with a ring stained rusty by spores.
  sporePrint: Rusty orange to reddish brown.
  flesh: Thick, firm and yellow; faint smell.
habitat: On stumps and trunk bases of oak and other broadleaf trees, less often on conifers.
toxicity:
  effect: Causes vomiting and dizziness; its gymnopilins act on the nervous system. North American and Asian forms can also contain psilocybin, which causes confusion and hallucinations.
  onset: From 15 minutes to 2 hours.
lookAlikes:
  galerina-marginata: The funeral bell is small and thin-fleshed, with a bald, moist cap. The spectacular rustgill has thick yellow flesh and a dry, fibrous cap. Both have a ring and rusty spores, and young ones are hard to separate.
