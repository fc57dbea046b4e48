description: An intensely bitter bolete that closely resembles a cep when young. Its pinkish pores and dark stem net become clear as it matures.
features:
  cap: 5–15 cm, cushion-shaped, honey brown to grey-brown, dry and suede-like.
  gills: Pores white, then dingy pink, bulging below the cap edge and bruising brownish.
  stem: 6–12 cm, club-shaped, ochre to olive yellow, with a coarse, raised dark brown net.
  sporePrint: Pink to pinkish brown.
  flesh: White, unchanged or faintly pink when cut; little smell.
habitat: On acid soil under spruce and pine, often beside or on rotten stumps.
toxicity:
  effect: Its bitter compounds survive cooking and can upset the stomach.
  onset: Within a few hours.
lookAlikes: {}
