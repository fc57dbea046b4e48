description: A tall white cylinder with curling scales that shoots up from lawns and verges. Within a day or two the cap rolls up from below and drips away as black ink.
features:
  cap: 5–15 cm tall, cylindrical, white, with shaggy scales and a smooth buff crown.
  gills: Very crowded and free; white, then pink and black from the margin upwards, dissolving.
  stem: 10–25 cm, white and hollow with a cord inside; a narrow, loose ring sits low down.
  sporePrint: Black.
  flesh: White and soft, decaying within hours of picking. Faint smell.
habitat: In troops on disturbed, nitrogen-rich ground such as lawns, verges and forest tracks.
lookAlikes: {}
