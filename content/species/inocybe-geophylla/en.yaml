description: A small, silky fibrecap with earth-coloured gills, common beside woodland paths. It has a white and a lilac form, both rich in muscarine.
features:
  cap: 1–4 cm, silky white or lilac; conical, then spreading with a nipple-like, often ochre centre.
  gills: Crowded and narrowly attached, pale grey, then clay brown.
  stem: 2–6 cm, slender and silky, with a fleeting cobweb veil and no ring.
  sporePrint: Snuff brown.
  flesh: Whitish, unchanging. Earthy, spermatic smell.
habitat: In troops on bare soil by paths and ditches in broadleaf and conifer woods and parks.
toxicity:
  effect: Muscarine causes sweating, drooling, blurred vision, vomiting, a slow pulse and laboured breathing. Severe cases need an antidote in hospital.
  onset: Usually after 15 minutes to 2 hours.
lookAlikes:
  laccaria-amethystina: The lilac form of the white fibrecap has a silky, pointed cap, crowded clay-brown gills and brown spores. The amethyst deceiver has thick, widely spaced violet gills and white spores.
  marasmius-oreades: The white fibrecap has a silky cap, crowded gills that turn brown and a fragile stem. The fairy ring champignon has a smooth tan cap, widely spaced cream gills, white spores and a tough stem.
  psilocybe-semilanceata: The white fibrecap is dry and silky, with clay-brown gills, and grows with trees. The liberty cap is sticky when moist, with purple-black gills, and grows in grassland. Both are poisonous.
  agaricus-campestris: The white fibrecap is slight, with a pointed cap, attached clay-coloured gills and no ring. A small field mushroom is thick-fleshed, with free pink gills and a ring.
