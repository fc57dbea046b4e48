description: A small brown funnel on a hollow yellow stem, hard to see among fallen leaves. It forms troops of hundreds from early autumn until hard frost.
features:
  cap: 2–6 cm, thin, yellow-brown to grey-brown, with a wavy edge and a central hole that opens into the stem.
  gills: Widely spaced, forked ridges, yellowish grey, running down the stem.
  stem: 3–8 cm, hollow, often flattened or grooved, dull yellow; no veil.
  sporePrint: White to cream.
  flesh: Thin, pliable and pale, unchanging; faint earthy smell.
habitat: In deep moss and on very rotten wood in damp, acid conifer forest, occasionally under beech.
lookAlikes:
  galerina-marginata: The funeral bell has a domed cap, thin true gills, a small ring and brown spores. The winter chanterelle has a pierced funnel cap, blunt ridges, no ring and pale spores. Both grow on mossy rotten wood.
