description: A hollow whitish ball that develops in the soil and splits into a star with a violet lining. It appears in morel season and has been blamed for a death.
features:
  cap: 5–15 cm, a half-buried sphere that opens into a cup with pointed rays; dirty white outside.
  gills: None; spores form on the smooth lilac to violet-brown inner surface.
  stem: None, or a short buried stub.
  sporePrint: White to pale yellowish.
  flesh: White, brittle and 2–5 mm thick; little smell.
habitat: In groups in needle litter on limestone, under pine, spruce and fir, sometimes beech.
toxicity:
  effect: Causes severe vomiting and diarrhoea, with at least one death reported. It accumulates very large amounts of arsenic compounds, which cooking does not remove.
  onset: Poorly documented; from about an hour to a day.
lookAlikes:
  tuber-magnatum: An unopened violet crowncup lies in the soil like a pale truffle, but is hollow. The white truffle is solid and marbled inside.
  lycoperdon-perlatum: An unopened violet crowncup is a brittle, hollow ball half sunk in the soil. The common puffball stands above ground, is spiny and is filled with soft flesh.
