description: Tufts of glossy honey-orange caps on dark, velvety stems. It survives being frozen solid and resumes growth in each thaw.
features:
  cap: 2–8 cm, convex to flat, honey yellow with a rusty centre, slimy when wet.
  gills: White to pale yellow, broad and fairly well spaced.
  stem: 3–8 cm, tough, yellow at the top and velvety dark brown below; never with a ring.
  sporePrint: White.
  flesh: Thin, elastic and pale yellow; faint smell.
habitat: On stumps and dead trunks of willow, elm, ash and poplar, especially along streams.
toxicity:
  effect: Contains flammutoxin, a heat-sensitive protein that damages cells; raw specimens can cause stomach upset.
  onset: Within a few hours. Symptoms after 6 hours or more suggest the funeral bell and are an emergency. An early start does not rule that out, so always call a poison centre.
lookAlikes:
  galerina-marginata: The funeral bell has a silvery-streaked stem with a ring or ring zone, brownish gills and rust-brown spores. The velvet shank has a velvety ringless stem, pale gills and white spores. Both can share a log in winter.
  hypholoma-fasciculare: The sulphur tuft has a dry cap, greenish gills, a smooth yellow stem and purple-brown spores. The velvet shank has a slimy cap, cream gills, a dark velvety stem and white spores.
