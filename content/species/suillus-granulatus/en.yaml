description: A sticky, ringless pine bolete whose young pores weep milky droplets. Similar drops dry to small granules at the top of the stem.
features:
  cap: 4–10 cm, orange-brown to rusty yellow, slimy when wet.
  gills: Fine pale yellow pores, beaded with milky drops when young; no blue bruising.
  stem: 4–8 cm, pale yellow, with cream to brownish granules near the top; no ring.
  sporePrint: Ochre brown.
  flesh: Soft and pale yellow, unchanging; faintly spicy smell.
habitat: With two-needled pines on lime-rich soil, often in grass at wood edges.
toxicity:
  effect: Has a strong laxative effect on some people, and handling it can cause a skin rash.
  onset: Diarrhoea within a few hours; a rash after one or two days.
lookAlikes: {}
