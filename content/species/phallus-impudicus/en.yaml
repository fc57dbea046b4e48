description: Usually smelt before it is seen, it rises from a jelly-filled egg within a few hours. Flies carry off its stinking slime and the spores in it.
features:
  cap: 3–5 cm tall, thimble-shaped, coated in olive slime over a white honeycomb.
  gills: None; the spores are in the slime.
  stem: 10–20 cm, white, spongy and hollow, rising from a gelatinous sac.
  sporePrint: No print; the spore slime is dark olive.
  flesh: Fragile and porous; the egg smells of radish and the mature fungus of carrion.
habitat: Humus-rich woods and gardens, near rotting stumps and buried wood.
lookAlikes:
  amanita-phalloides: Cut lengthwise, a death cap egg shows a pale cap and gills and no jelly. A stinkhorn egg has a thick layer of jelly around a dark olive core.
  morchella-esculenta: A stinkhorn cleaned by flies has a white honeycomb cap, but also a spongy stem, a basal sac and a foul smell. The common morel is waxy and ochre, with no sac.
