description: A dark, velvety bolete whose yellow flesh turns ink blue within seconds. Its stem is stippled with red dots and has no net.
features:
  cap: 8–20 cm, cushion-shaped, dark brown and suede-like.
  gills: Fine orange-red to blood-red pores over yellow tubes, bruising dark blue at once.
  stem: 5–15 cm, club-shaped, yellow under dense red dots; never netted.
  sporePrint: Olive brown.
  flesh: Firm and bright yellow, instantly deep blue when cut; little smell.
habitat: On acid soil with spruce, beech and oak, often among bilberry.
toxicity:
  effect: Causes vomiting, cramps and diarrhoea when raw or undercooked.
  onset: From 30 minutes to 4 hours.
lookAlikes:
  rubroboletus-satanas: Satan's bolete has a chalky pale cap, a netted stem and whitish flesh that slowly turns light blue. The scarletina bolete has a dark brown cap, a dotted stem and yellow flesh that turns deep blue at once.
  rubroboletus-pulcherrimus: The red-pored bolete of western North America has a dark red net on its stem. The scarletina bolete has only red dots. Both have brown caps, red pores and flesh that turns blue.
