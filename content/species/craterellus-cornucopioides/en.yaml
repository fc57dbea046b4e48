description: Thin, sooty trumpets that look like holes in the leaf litter. It carpets the ground in wet years and may not appear at all in dry ones.
features:
  cap: 3–8 cm, a deep trumpet with a rolled-back, wavy rim; black when wet, grey-brown and scurfy when dry.
  gills: None; the outer surface is ash grey and smooth or faintly wrinkled.
  stem: 4–10 cm, continuous with the cap and hollow to the base.
  sporePrint: White to creamy buff.
  flesh: Very thin, grey-black, tearing easily; faint fruity smell.
habitat: In clusters under beech and oak on loamy or chalky soil. In North America the name is used for several close relatives.
lookAlikes:
  craterellus-tubaeformis: The horn of plenty is grey-black all over and nearly smooth outside. The winter chanterelle has a brown cap, distinct ridges and a yellow stem.
