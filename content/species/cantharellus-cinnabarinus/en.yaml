description: A small, flamingo-red chanterelle of eastern North America. It dots mossy banks after summer thunderstorms.
features:
  cap: 1–5 cm, convex to shallowly funnelled, dry, cinnabar red fading to pink-orange.
  gills: Well-spaced, forked and cross-veined ridges, pinkish red, running down the stem.
  stem: 1–4 cm, slender, usually solid, coloured like the cap.
  sporePrint: White to pinkish cream.
  flesh: Thin, whitish and stringy, unchanging; faint fruity smell.
habitat: Scattered on mossy soil under oak, beech and hickory, often beside paths and streams.
lookAlikes:
  omphalotus-illudens: The eastern jack-o'-lantern is far larger, with sharp gills and orange flesh, and forms clumps on wood. The cinnabar chanterelle has blunt, cross-veined ridges and whitish flesh, and grows from soil.
  hygrophoropsis-aurantiaca: The false chanterelle is orange, with a felty cap and thin, crowded gills. The cinnabar chanterelle is pinkish red, with a bald cap and widely spaced ridges.
  hygrocybe-coccinea: The scarlet waxcap has broad, waxy true gills and a hollow, fragile stem. The cinnabar chanterelle has shallow forked ridges running down a stringy stem.
