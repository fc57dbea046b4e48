description: A tall bolete with a brick-orange cap and a stem roughened by red-brown scales. Its cut flesh darkens through wine grey to almost black.
features:
  cap: 6–20 cm, orange-red to brick brown, dry; the skin overhangs the edge.
  gills: Tiny whitish pores that age grey-buff and bruise brownish.
  stem: 8–20 cm, whitish, with tufted scales that soon turn fox red to dark brown.
  sporePrint: Olive brown to ochre brown.
  flesh: Firm and white, turning wine pink, then grey-black, sometimes blue-green in the base; little smell.
habitat: With aspen, poplar, oak and birch in light woods and along their edges.
toxicity:
  effect: Causes strong vomiting when raw or undercooked. Orange-capped relatives in North America have caused serious poisonings even when cooked.
  onset: Usually after 1–4 hours.
lookAlikes:
  leccinum-scabrum: The orange oak bolete has an orange cap with overhanging skin and flesh that blackens. The brown birch bolete has a brown cap and flesh that barely changes.
