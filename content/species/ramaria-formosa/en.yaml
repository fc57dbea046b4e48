description: 'A tall coral in three colours when young: white base, salmon branches and lemon tips. With age it fades to the same ochre as its relatives.'
features:
  cap: A clump 10–25 cm tall, of upright salmon-pink branches with yellow tips.
  gills: None; spores form on the smooth branches.
  stem: A stout trunk 3–6 cm thick, whitish below and pink above.
  sporePrint: Ochre yellow.
  flesh: White, sometimes bruising wine brown, chalky and crumbly when dry; little smell.
habitat: On the ground under beech and oak, often on lime-rich soil.
toxicity:
  effect: Unidentified irritants cause colic, vomiting and strong diarrhoea, even after cooking.
  onset: From 30 minutes to 4 hours.
lookAlikes: {}
