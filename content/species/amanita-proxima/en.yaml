description: A white Mediterranean amanita with an ochre to russet bag, which causes kidney failure. It is mistaken for the larger bearded amanita (Amanita ovoidea), itself suspected of poisonings.
features:
  cap: 5–12 cm, white to ivory, smooth, sometimes with an ochre patch; margin ungrooved.
  gills: White to cream, crowded and free.
  stem: 7–14 cm, white and finely woolly, with a skin-like ring and a rooting base in an ochre to russet bag.
  sporePrint: White.
  flesh: White and firm, unchanging. Rather unpleasant smell.
habitat: On dry, lime-rich soil with holm oak and pine.
toxicity:
  effect: A kidney poison, probably allenic norleucine, causes acute kidney failure that can need dialysis and be life-threatening. The liver and heart can also be harmed.
  onset: Vomiting and diarrhoea after 2–24 hours, kidney failure after 1–4 days. Call emergency services without waiting for symptoms.
lookAlikes:
  agaricus-arvensis: Amanita proxima has white spores, gills that stay pale and a russet bag in the soil. The horse mushroom has dark brown spores, an aniseed smell and no bag.
  amanita-verna: Amanita proxima has a woolly stem and an ochre bag and fruits in autumn. The fool's mushroom has a smooth stem and a white bag and fruits in spring. Both are life-threatening.
