description: Tufts of wrinkled caps that burst from old poplars several times a year. The caps start dark brown and fade almost to white.
features:
  cap: 3–12 cm, convex to flat, silky, often wrinkled or cracked, cream with a tan centre when mature.
  gills: Crowded, whitish, later tobacco brown, broadly attached.
  stem: 5–15 cm, solid, whitish and fibrous, with a large, lasting ring.
  sporePrint: Tobacco brown.
  flesh: White and firm, brownish in the stem base; smells of old wine casks.
habitat: On trunks, stumps and roots of poplar and willow in warm river valleys and towns.
lookAlikes:
  galerina-marginata: The funeral bell is smaller, with an amber cap, thin brownish flesh, a dark silvery-streaked stem and a flimsy ring. The poplar fieldcap has firm white flesh, a whitish stem and a large ring. Both have brown spores.
  hypholoma-fasciculare: The sulphur tuft has yellow flesh, greenish gills and no true ring. The poplar fieldcap has white flesh, whitish to brown gills and a large ring.
  agrocybe-praecox: The spring fieldcap grows on soil and wood chips, has a fragile ring and smells of flour. The poplar fieldcap grows in tufts on trunks, has a sturdy ring and smells of wine casks.
