description: A pink, banded milkcap with a shaggy fringe rolled under its edge. It bleeds white milk and always stands near birch.
features:
  cap: 5–12 cm, sunken in the centre, salmon pink with darker bands and a densely woolly edge.
  gills: Crowded, cream to pale pink, slightly running down the stem; the milk is white and stays white.
  stem: 3–8 cm, pale pink, soon hollow, sometimes with shallow pits.
  sporePrint: Cream to pale yellow.
  flesh: White and brittle, never staining green; smells faintly of fruit or turpentine.
habitat: With birch in woods, heaths and parks, including single birches among pines.
toxicity:
  effect: Pungent sesquiterpenes in the milk irritate the mouth and gut, causing colic, vomiting and diarrhoea.
  onset: From 15 minutes to 3 hours.
lookAlikes: {}
