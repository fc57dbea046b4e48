description: A dry, fox-coloured webcap of warm broadleaf woods. Its poison acts so late that it was recognised only after a mass poisoning in Poland in the 1950s.
features:
  cap: 3–8 cm, orange-brown to fox red, dry and finely felted; domed to flat, with a low, blunt bump.
  gills: Thick and widely spaced, attached, orange-ochre then rust.
  stem: 4–9 cm, brassy yellow with rusty fibres, tapering downwards, without bands or ring.
  sporePrint: Rust brown.
  flesh: Yellowish to pale tawny. Faint smell of radish.
habitat: On dry, acid soil under oak, beech and chestnut, occasionally pine.
toxicity:
  effect: Orellanine destroys the kidneys, often permanently and sometimes fatally. It withstands cooking, drying and freezing.
  onset: Stomach upset may come after a day or so; intense thirst, back pain and kidney failure follow after 2 days to 3 weeks. Call emergency services without waiting for symptoms.
lookAlikes:
  armillaria-mellea: The fool's webcap grows on soil and has rusty gills, rust-brown spores and no ring. Honey fungus grows in tufts from wood or buried roots and has a thick ring and whitish spores.
  craterellus-tubaeformis: The fool's webcap has a felted cap, broad rusty gills and a solid stem. The winter chanterelle has a hole in its cap, greyish forked ridges and a hollow stem.
