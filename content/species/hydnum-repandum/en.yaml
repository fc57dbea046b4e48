description: A pale, lumpy mushroom with soft spines hanging under the cap. It grows in arcs and rings, and neighbouring caps often fuse.
features:
  cap: 4–15 cm, irregular and lobed, cream to pale orange-buff, matt like chamois leather.
  gills: Crowded cream spines, 2–6 mm long, that rub off easily.
  stem: 3–8 cm, stout, solid, often off-centre; white, bruising yellow-brown.
  sporePrint: White to cream.
  flesh: White, firm and brittle, slowly yellowing when cut; faint fruity smell.
habitat: In moss and leaf litter under beech, spruce and other trees, often on lime-rich soil. In North America the name is used for several close relatives.
lookAlikes:
  cantharellus-cibarius: The wood hedgehog is buff and brittle, with spines under the cap. The chanterelle is egg yellow and stringy, with forked ridges.
