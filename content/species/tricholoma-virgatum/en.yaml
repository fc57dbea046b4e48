description: A silvery grey knight with a pointed, finely streaked cap. It grows in the same conifer woods as the charbonnier.
features:
  cap: 3–8 cm, conical, keeping a sharp central point; dry, silky, ash grey with darker radial fibres.
  gills: Notched, greyish white, without any yellow.
  stem: 5–10 cm, white to pale grey, slightly swollen at the base, without a ring.
  sporePrint: White.
  flesh: Whitish to pale grey. Faint smell of earth or radish, not of flour.
habitat: Scattered on acid soil under spruce and pine, less often with broadleaf trees.
toxicity:
  effect: Acrid irritants can cause vomiting, cramps and diarrhoea. Sources rate it from inedible to poisonous.
  onset: Poorly documented; stomach symptoms are to be expected within a few hours.
lookAlikes:
  tricholoma-portentosum: The ashen knight has a dry, pointed cap, no yellow tints and an earthy smell. The charbonnier has a greasy, blunter cap, a yellow flush on stem and gills and a floury smell.
  tricholoma-terreum: The ashen knight has a shiny, streaked cap with a sharp point. The grey knight has a matt, felted cap with a low bump.
