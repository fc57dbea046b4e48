description: A fleshy, violet mushroom of late autumn that fades to tan as it ages. Several poisonous webcaps share its colour, and their rusty spores are the clearest difference.
features:
  cap: 5–15 cm, smooth and slightly greasy, violet turning brown from the centre; margin inrolled, later wavy.
  gills: Violet fading to buff, never rusty; crowded, notched and easily pushed off the cap.
  stem: 4–10 cm, violet with silvery fibres, without ring or cobweb. Lilac felt binds litter to the swollen base.
  sporePrint: Pale pinkish buff.
  flesh: Marbled lilac, paler with age. Sweetish, perfumed smell.
habitat: In rings and rows in deep leaf or needle litter, also under hedges and on compost.
toxicity:
  effect: 'Poisonous raw or undercooked: it irritates the gut and contains haemolysins, which damage red blood cells. Some people react even when it is cooked.'
  onset: Nausea, cramps and diarrhoea usually within 4 hours.
lookAlikes:
  cortinarius-traganus: The wood blewit has lilac flesh, no veil and pale pinkish spores. The gassy webcap has yellow-brown flesh, a cobweb veil, rusty spores and a pungent smell. Other poisonous webcaps have lilac flesh too, so flesh colour alone does not rule out a webcap.
  mycena-pura: The wood blewit is thick-fleshed, with a solid stem and a perfumed smell. The lilac bonnet is slight, with a hollow stem, a lined cap margin and a radish smell.
  clitocybe-nebularis: A faded wood blewit keeps traces of lilac in its notched gills and drops pinkish spores. The clouded funnel is grey, with cream gills running slightly down the stem and cream spores.
