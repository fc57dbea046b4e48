description: A pointed morel whose dark ribs run upwards, joined by rungs like a ladder. The name, like the discarded Morchella conica, covers a group of similar species, some of which fruit in masses after forest fires.
features:
  cap: 3–10 cm tall, conical, grey-brown to olive brown, joined to the stem in a shallow groove.
  gills: None; spores form in long pits between nearly parallel ridges that blacken with age.
  stem: 3–10 cm, whitish to ochre, granular and hollow.
  sporePrint: Cream to pale ochre.
  flesh: Thin and brittle, around one continuous hollow; faint earthy smell.
habitat: Upland conifer woods, timber yards and burnt ground, and fresh bark mulch in gardens.
toxicity:
  effect: Raw or undercooked morels cause severe vomiting and diarrhoea, and deaths are on record. Even cooked, black morels can cause unsteadiness or stomach upset, which is reported more often with alcohol.
  onset: Stomach symptoms usually within 5 hours, often in the first; nervous symptoms after about 12 hours.
lookAlikes:
  gyromitra-esculenta: The false morel has a rounded, brain-like cap and a chambered interior. The black morel has a pointed cap with ladder-like pits and one hollow. They share conifer woods and the same weeks.
  verpa-bohemica: The wrinkled thimble morel's cap is attached only at the tip, and its stem has cottony stuffing. The black morel's cap joins the stem near its lower edge, and the stem is empty.
  morchella-esculenta: The black morel is conical, with dark ridges in vertical rows. The common morel is rounder, with pale ridges in no order.
  gyromitra-infula: The hooded false morel has a saddle-shaped cap of smooth lobes. The black morel has a conical cap covered in ridges and pits.
