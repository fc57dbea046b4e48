description: Dense tufts of two-toned brown caps on broadleaf stumps. It is so like the deadly funeral bell that even specialists check every single stem.
features:
  cap: 3–7 cm, cinnamon brown when moist, drying to pale ochre from the centre outwards.
  gills: Crowded, pale tan, later cinnamon, broadly attached.
  stem: 3–8 cm, pale above a small ring, dark brown below it with small projecting scales.
  sporePrint: Cinnamon brown to rust brown.
  flesh: Thin, pale in the cap and brown in the stem; woody smell, never floury.
habitat: On stumps and logs of beech, birch, alder and other broadleaf trees, occasionally on conifers.
lookAlikes:
  galerina-marginata: Below the ring, the funeral bell typically has flat silvery fibres and the sheathed woodtuft small projecting scales, but even this can mislead. Cap, spore colour and type of wood do not separate them, and they can grow intermixed.
  hypholoma-fasciculare: The sulphur tuft has greenish gills, a smooth yellow stem and purple-brown spores. The sheathed woodtuft has cinnamon gills, a scaly brown stem with a ring and brown spores.
