description: A small, slender, orange-brown webcap with lemon-yellow bands on its stem. It looks like a slight deadly webcap and shares its moss.
features:
  cap: 1–5 cm, conical, then domed with a bump; orange-brown when moist, drying apricot yellow.
  gills: Broad and widely spaced, cinnamon to rust brown.
  stem: 4–10 cm, thin and often bent, coloured like the cap, with yellow veil bands. A cobweb veil when young, but no ring.
  sporePrint: Rust brown.
  flesh: Thin, yellow to tan. Smells of raw potato or radish.
habitat: In groups in moss in damp, acid conifer forest, mainly in the north and in mountains.
toxicity:
  effect: Long reported to contain orellanine, which destroys the kidneys. A Finnish study of 2003 found no toxicity, but sources still disagree, so it is treated as deadly.
  onset: Orellanine poisoning shows only after 2 days to 3 weeks. Call emergency services without waiting for symptoms.
lookAlikes:
  craterellus-tubaeformis: Cortinarius gentilis has a bump on its cap, rusty true gills and yellow bands on the stem. The winter chanterelle has a hole in its cap, greyish forked ridges and an unbanded stem.
  cortinarius-rubellus: Cortinarius gentilis is thinner, with a smooth cap that pales as it dries. The deadly webcap is stouter, with a felted cap that keeps its colour. Treat both as deadly.
