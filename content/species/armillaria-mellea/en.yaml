description: A tree-killing fungus that spreads by black, bootlace-like cords. For a few weeks in autumn it erupts in large honey-coloured tufts.
features:
  cap: 4–14 cm, honey yellow to olive brown, with tiny dark scales at the centre.
  gills: Whitish, later flesh-coloured with rusty spots, slightly running down the stem.
  stem: 6–18 cm, tough, tapering into the tuft, with a thick, cottony ring edged in yellow.
  sporePrint: White to pale cream, often visible on the lower caps.
  flesh: Whitish and firm, stringy in the stem; musty smell, a little like Camembert.
habitat: On living and dead broadleaf trees, stumps and roots in woods, orchards and gardens.
toxicity:
  effect: Causes strong vomiting and diarrhoea when raw or undercooked. Some people react even to cooked specimens, and reactions are also reported with alcohol.
  onset: Usually within 4 hours, sometimes later. Symptoms after 6 hours or more may be funeral bell poisoning and are an emergency. An early start does not rule that out, so always call a poison centre.
lookAlikes:
  galerina-marginata: The funeral bell is smaller, with a bald cap, a flimsy ring and rust-brown spores. Honey fungus has tiny cap scales, a thick cottony ring and white spores. They can share a stump.
  hypholoma-fasciculare: The sulphur tuft has a smooth cap, greenish gills, no true ring and purple-brown spores. Honey fungus has a finely scaly cap, whitish gills, a thick ring and white spores.
  gymnopilus-junonius: The spectacular rustgill has yellow flesh, and rusty orange spores that stain its gills and ring. Honey fungus has whitish flesh and white spores.
  omphalotus-illudens: The eastern jack-o'-lantern is orange throughout and has no ring. Honey fungus has whitish gills and flesh and a thick ring.
  omphalotus-olearius: The jack-o'-lantern has orange flesh and orange gills running far down a ringless stem. Honey fungus has whitish flesh and gills and a thick ring.
