description: A large, cloud-grey mushroom that forms wide rings in late autumn. Although traditionally gathered in some regions, it causes many stomach poisonings.
features:
  cap: 6–20 cm, ash grey to grey-brown, often with a whitish bloom; domed, later flat or shallowly sunken.
  gills: Cream, crowded, running slightly down the stem and easily pushed off the cap.
  stem: 6–12 cm, pale grey, club-shaped, without a ring; white felt at the base.
  sporePrint: Cream.
  flesh: White, unchanging. Strong, cloying smell.
habitat: In rings and rows in leaf and needle litter in most kinds of woodland.
toxicity:
  effect: Causes vomiting, cramps and diarrhoea in many people, even when cooked. It also contains nebularine, a heat-stable cell poison.
  onset: Usually after 30 minutes to 4 hours, occasionally later.
lookAlikes:
  entoloma-sinuatum: The clouded funnel has crowded cream gills running down the stem, cream spores and a cloying smell. The livid pinkgill has notched, yellowish then salmon gills, pink spores and a floury smell.
