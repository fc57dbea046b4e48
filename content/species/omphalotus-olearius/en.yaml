description: Orange funnels in tufts at the foot of olive trees and oaks, with gills that glow faintly in the dark. When it grows from buried roots it seems to stand on soil, like a chanterelle.
features:
  cap: 5–14 cm, funnel-shaped, orange to red-brown with fine radial fibres.
  gills: Thin, sharp-edged and crowded, golden orange, running far down the stem.
  stem: 5–14 cm, often off-centre, tapering, orange-brown; no ring.
  sporePrint: Cream to pale yellow.
  flesh: Yellow-orange throughout, tough and fibrous; heavy smell.
habitat: On stumps and roots of olive, oak and sweet chestnut; mainly Mediterranean, and rare further north.
toxicity:
  effect: Illudins cause violent vomiting, cramps, sweating and diarrhoea, sometimes with mild liver damage. Cooking does not remove them.
  onset: From 30 minutes to 3 hours.
lookAlikes: {}
