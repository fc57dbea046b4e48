description: A large, fast-growing bracket patterned with brown scales like a pheasant's feathers. Freshly cut, it smells of cucumber or melon rind.
features:
  cap: 10–50 cm, fan- or kidney-shaped, ochre with rings of flat brown scales.
  gills: Large, angular cream pores running down the stem.
  stem: 3–10 cm, thick, set to one side, with a velvety black base.
  sporePrint: White.
  flesh: White, juicy when young and soon leathery; cucumber-like, floury smell.
habitat: On wounded trunks, logs and stumps of elm, ash, maple and beech, often near rivers.
lookAlikes:
  meripilus-giganteus: Dryad's saddle has dark cap scales and wide pores that stay pale. The giant polypore has banded fans without large scales, and minute pores that blacken.
