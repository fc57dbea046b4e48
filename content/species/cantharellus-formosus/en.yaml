description: The common chanterelle of the Pacific Northwest, long-stemmed and often pinkish underneath. A single specimen can keep growing for more than a month.
features:
  cap: 3–14 cm, wavy and funnelled, dull orange-yellow, with minute darker scales in dry weather.
  gills: Deep, forked and cross-veined ridges, pale orange with a pink cast, running far down the stem.
  stem: 4–10 cm, solid, tapering downwards, slowly bruising ochre.
  sporePrint: Yellowish white.
  flesh: Whitish, firm and stringy; faint apricot smell.
habitat: On mossy ground under Douglas fir, western hemlock and Sitka spruce, from northern California to British Columbia.
lookAlikes:
  omphalotus-olivascens: The western jack-o'-lantern has blade-like gills and orange to olive flesh, and forms clumps on broadleaf wood. The Pacific golden chanterelle has blunt ridges and whitish flesh, and grows from soil.
  hygrophoropsis-aurantiaca: The false chanterelle is flimsy, with thin, crowded, bright orange gills. The Pacific golden chanterelle is dense, with thick, pale, cross-veined ridges.
  turbinellus-floccosus: The scaly vase is a deep, hollow cone lined with coarse orange scales. The Pacific golden chanterelle is solid, with a nearly smooth cap.
  cortinarius-rubellus: The deadly webcap has a pointed tawny cap, rusty true gills and veil bands on the stem. The Pacific golden chanterelle has a funnelled cap, pale ridges running down the stem and no veil.
