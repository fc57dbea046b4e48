description: A cracked black mass like burnt charcoal, bursting from a living birch. It is a sterile growth that enlarges for decades; the true fruit body forms only as the tree dies.
features:
  cap: An irregular lump 10–40 cm across, with a hard, deeply cracked black crust.
  gills: None on the lump; the seldom-seen fruit body is a sheet of slanting pores under the bark.
  stem: None.
  sporePrint: None from the lump; the fruit body's spores are whitish to pale yellow-brown.
  flesh: Corky to woody, rusty orange-brown with yellowish flecks; little smell.
habitat: On living birch trunks, rarely alder, in cold northern, upland and bog forest.
toxicity:
  effect: Very rich in oxalate; prolonged use as a tea or powder has caused kidney failure. It may also interact with blood thinners and diabetes medicines.
  onset: Kidney damage develops over weeks to months of use.
lookAlikes: {}
