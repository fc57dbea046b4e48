description: A cream-coloured mass of curly ribbons, like a bath sponge at the foot of a pine. It rots the tree's roots and returns for years.
features:
  cap: A rounded head 10–40 cm across, of flat, wavy lobes; cream, browning at the edges.
  gills: None; spores form on the smooth faces of the lobes.
  stem: A thick, fleshy base rooted in the wood.
  sporePrint: White to cream.
  flesh: White, waxy and elastic; spicy, resinous smell.
habitat: At the base of living pines and on their stumps, less often with Douglas fir, larch or spruce.
lookAlikes:
  ramaria-formosa: The salmon coral has round, upright branches and ochre spores, and grows from soil under broadleaf trees. The cauliflower fungus has flat, curly lobes and pale spores, and grows on conifer roots.
  grifola-frondosa: Hen-of-the-woods has grey-brown fronds with pores beneath and grows on oak. The cauliflower fungus has cream lobes that are smooth on both sides and grows on pine.
