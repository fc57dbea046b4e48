description: A soft red tongue sticking out of an old oak. Its flesh is marbled like raw meat and oozes red juice.
features:
  cap: 8–30 cm, tongue-shaped, pinkish red ageing to liver brown, rough and sticky.
  gills: Fine cream pores that bruise red-brown; each tube is separate, like the bristles of a brush.
  stem: Absent, or short and thick at the side.
  sporePrint: Pale pink to pinkish ochre.
  flesh: Thick, juicy and red with pale veins; sourish smell.
habitat: Low on the trunks and stumps of old oaks and sweet chestnuts.
lookAlikes:
  hapalopilus-rutilans: The cinnamon bracket is dull cinnamon throughout, has joined tubes and no red juice, and turns violet with ammonia. The beefsteak fungus has marbled red flesh, red juice and separate tubes.
