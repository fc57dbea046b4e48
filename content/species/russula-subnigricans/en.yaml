description: A drab, hard brittlegill whose cut flesh reddens but does not go on to blacken. It has killed many people in East Asia, and similar mushrooms are reported from the south-eastern United States.
features:
  cap: 5–15 cm, dull grey-brown, dry and matt; domed, then sunken.
  gills: Cream, thick, brittle and widely spaced, bruising reddish.
  stem: 3–9 cm, thick and hard, paler than the cap, without a ring.
  sporePrint: White.
  flesh: White and brittle, slowly turning red without blackening; no milk.
habitat: In warm evergreen woods of oak and its relatives in China, Japan, Korea and Taiwan.
toxicity:
  effect: Cycloprop-2-ene carboxylic acid breaks down muscle, which can lead to fatal kidney and heart failure.
  onset: Vomiting and diarrhoea after 30 minutes to 2 hours; muscle pain and dark urine within about a day. Call emergency services at once.
lookAlikes: {}
