description: A sturdy white amanita of the Pacific coast that fruits in winter and spring. It closely resembles other pale spring amanitas and is a deadly risk even to experienced collectors.
features:
  cap: 5–12 cm, white, often buff or pinkish at the centre; smooth, with a margin that is normally ungrooved.
  gills: White, crowded, free or narrowly attached.
  stem: 8–20 cm, white, with a thin ring that collapses or vanishes, and a bulb in a thin white bag.
  sporePrint: White.
  flesh: White, unchanging. Little smell at first, later fishy or like bleach.
habitat: With live oak in California and Baja California; further north with oak and hazel, often near rivers.
toxicity:
  effect: Heat-stable amatoxins cause liver and kidney failure, which can be fatal even with intensive care.
  onset: Vomiting and diarrhoea usually after 6–24 hours; they ease while liver damage advances. Call emergency services without waiting for symptoms.
lookAlikes:
  agaricus-arvensis: The western destroying angel has white spores, a thin ring and a buried bag. The horse mushroom has dark brown spores, a thick cogwheel ring, an aniseed smell and no bag.
  agaricus-bisporus: The western destroying angel keeps white gills and rises from a bag. The button mushroom has gills that turn from pinkish to dark brown, and no bag.
  calvatia-gigantea: Cut from top to bottom, the egg of the western destroying angel shows the outline of a cap, gills and stem. A young giant puffball has no inner structure.
