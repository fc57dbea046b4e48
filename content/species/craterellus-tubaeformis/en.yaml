description: A small brown funnel on a hollow yellow stem, hard to see among fallen leaves. It forms troops of hundreds from early autumn until hard frost. The jelly baby (Leotia lubrica), which is rubbery, has no ridges and is suspected of being poisonous, grows among them.
features:
  cap: 2–6 cm, thin, yellow-brown to grey-brown, with a wavy edge and a central hole that opens into the stem.
  gills: Widely spaced, forked ridges, yellowish grey, running down the stem.
  stem: 3–8 cm, hollow, often flattened or grooved, dull yellow; no veil.
  sporePrint: White to cream.
  flesh: Thin, pliable and pale, unchanging; faint earthy smell.
habitat: In deep moss and on very rotten wood in damp, acid conifer forest, occasionally under beech.
lookAlikes:
  cortinarius-rubellus: The deadly webcap has a pointed cap, rusty true gills and a solid stem with yellowish bands. The winter chanterelle has a hole in its cap, greyish ridges and a hollow stem. Single webcaps often stand within its troops.
  galerina-marginata: The funeral bell has a domed cap, thin true gills, a small ring and brown spores. The winter chanterelle has a pierced funnel cap, blunt ridges, no ring and pale spores. Both grow on mossy rotten wood.
  craterellus-lutescens: The winter chanterelle has distinct greyish ridges and a dull yellow stem. The yellow foot is nearly smooth and orange-yellow beneath, with a brighter stem and a fruity smell.
