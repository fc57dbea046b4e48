description: A small, mouse-grey knight that grows in large troops under pine. It has long been gathered in southern Europe, but its status is disputed since muscle-damaging compounds were found in it.
features:
  cap: 3–8 cm, mouse grey, dry and felted, with a low central bump.
  gills: Whitish to pale grey, notched and rather widely spaced, not yellowing.
  stem: 3–8 cm, white, silky and fragile, without a ring.
  sporePrint: White.
  flesh: Thin, greyish white and brittle. Almost odourless, not floury.
habitat: Under pine on lime-rich soil, in woods, plantations and parks.
toxicity:
  effect: Its saponaceolides damaged muscle in mice in a 2014 study. Whether they harm people at ordinary amounts is disputed.
  onset: Not established. With the related yellow knight, muscle pain and dark urine begin after 1–3 days.
lookAlikes: {}
