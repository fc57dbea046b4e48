description: A stocky parasol with shaggy scales and flesh that turns saffron red when cut. It and its near-identical garden relatives make some people seriously unwell.
features:
  cap: 7–18 cm, with coarse, upturned brown scales on a fibrous cream ground and a smooth brown centre.
  gills: White to cream, free, bruising reddish brown.
  stem: 10–18 cm, smooth and without snakeskin pattern, bruising brown; thick movable ring and bulbous base.
  sporePrint: White to pale cream.
  flesh: White, quickly orange-red, then brown when cut. Earthy smell.
habitat: In groups on rich soil in shady woods, hedges and parks and by compost heaps.
toxicity:
  effect: Unidentified irritants cause vomiting and diarrhoea, especially when raw or undercooked. Some people have strong gut or allergic reactions even after cooking.
  onset: Usually after 1–4 hours.
lookAlikes:
  lepiota-brunneoincarnata: The shaggy parasol is large, with a thick movable ring and flesh that turns orange-red. The deadly dapperling is small and has only a fixed woolly band above scaly belts.
