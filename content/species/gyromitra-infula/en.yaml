description: An autumn relative of the false morel, with a brown cap pinched up like a saddle or mitre. On the Pacific coast it also appears in winter and spring.
features:
  cap: 3–10 cm, with two to four raised lobes, cinnamon to dark red-brown, smooth or slightly wrinkled.
  gills: None; spores form on the outer face of the lobes.
  stem: 3–8 cm, whitish to pinkish grey, finely downy, hollow, without ribs.
  sporePrint: Whitish to yellowish buff.
  flesh: Thin, pale and brittle; little smell.
habitat: On or beside rotten conifer wood, on bark debris and old fire sites, mostly in uplands.
toxicity:
  effect: Reported to contain gyromitrin, the false morel's poison, which damages the liver and nervous system.
  onset: Usually after 5–12 hours.
lookAlikes: {}
