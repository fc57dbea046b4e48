description: A frilly brown funnel on a glowing orange-yellow stem, with only faint veins underneath. It forms large colonies on wet, lime-rich ground.
features:
  cap: 2–6 cm, thin, brown over an orange ground, with a crisped edge and often a central hole.
  gills: Almost smooth or with shallow veins, yellow to pinkish orange.
  stem: 3–8 cm, hollow, grooved, bright orange-yellow; no veil.
  sporePrint: Cream to pale salmon.
  flesh: Thin, pliable and yellowish; smells strongly of mirabelle plums.
habitat: In moss under pine and spruce on damp limestone soil, around springs and at the edge of fens.
lookAlikes:
  cortinarius-rubellus: The deadly webcap has a pointed cap, broad rusty gills and a solid, banded stem. The yellow foot has a thin funnel cap, a nearly smooth underside and a hollow stem.
