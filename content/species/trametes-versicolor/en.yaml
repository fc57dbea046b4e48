description: Thin, leathery fans banded in browns, greys and blues, with a pale rim. It is one of the commonest rotters of broadleaf wood and can be found all year.
features:
  cap: 3–8 cm, in tiers or rosettes, with alternating velvety and silky bands of contrasting colours.
  gills: Minute white to cream pores, three to five per millimetre.
  stem: None; attached by a narrowed base.
  sporePrint: White to pale yellow.
  flesh: White, tough and 1–3 mm thick; little smell.
habitat: On stumps, logs and fallen branches of nearly all broadleaf trees.
lookAlikes:
  hapalopilus-rutilans: The cinnamon bracket is thick, soft and unbanded, with cinnamon pores and flesh. Turkey tail is thin, leathery and sharply banded, with white pores and flesh.
