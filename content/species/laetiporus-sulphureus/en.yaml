description: Tiers of bright orange and sulphur-yellow shelves, visible from far away. Old ones bleach white and crumble like chalk.
features:
  cap: 10–40 cm, overlapping wavy fans, suede-like, orange with a yellow edge.
  gills: Tiny sulphur-yellow pores, often with droplets when young.
  stem: None; broadly attached to the trunk.
  sporePrint: White.
  flesh: Whitish to pale yellow, juicy when young, later dry and crumbly; sourish mushroom smell.
habitat: On living and fallen oak, willow, cherry and sweet chestnut, and also on poisonous trees such as yew and black locust.
toxicity:
  effect: Causes vomiting and dizziness when raw or old, and in some people even when cooked. Brackets on yew can enclose its deadly needles and bark.
  onset: From 30 minutes to 4 hours.
lookAlikes:
  hapalopilus-rutilans: The cinnamon bracket is small, has cinnamon pores and flesh, and turns violet with ammonia. Chicken-of-the-woods is large, with bright yellow pores and whitish flesh.
  omphalotus-illudens: The eastern jack-o'-lantern has gills and long stems. Chicken-of-the-woods has tiny pores and no stem. Both form orange masses on oak.
  omphalotus-olearius: The jack-o'-lantern is a stalked funnel with gills and orange flesh. Chicken-of-the-woods is a stemless shelf with pores and pale flesh.
