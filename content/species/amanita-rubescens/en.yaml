description: A very variable amanita whose flesh slowly turns wine-pink where it is damaged. Confusing it with the panther cap causes serious poisonings every year.
features:
  cap: 5–15 cm, pinkish to reddish brown, with greyish or flesh-coloured patches; margin ungrooved.
  gills: White, crowded and free, spotted red with age.
  stem: 6–15 cm, white flushed pink, with a large ring grooved on its upper side. The bulb has no collar or bag.
  sporePrint: White.
  flesh: White, slowly reddening, most clearly in maggot holes at the stem base. Little smell.
habitat: Common in broadleaf and conifer woods and parks, especially on acid soil.
toxicity:
  effect: 'Poisonous raw or undercooked: rubescenslysin, a heat-sensitive protein, irritates the gut and destroys red blood cells.'
  onset: Nausea and vomiting usually within 4 hours. Confusion or drowsiness points to the panther cap and is an emergency.
lookAlikes: {}
