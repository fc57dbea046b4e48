description: The cause of most fatal mushroom poisonings worldwide. Its marks are white gills, a hanging ring and a bag around the stem base, which often lies hidden in the soil.
features:
  cap: 5–15 cm, olive to yellow-green or bronze with fine radial streaks, sometimes pure white. Usually bare, with an ungrooved margin. Starts inside a white egg.
  gills: White at every age, crowded and free of the stem.
  stem: 7–15 cm, whitish with faint olive zigzag bands. Skirt-like ring that can fall off; bulb in a loose white bag (volva).
  sporePrint: White.
  flesh: White, unchanging. Smells faintly of honey, sickly sweet when old.
habitat: With oak, beech and other broadleaf trees in woods, parks and gardens, less often with conifers. Introduced to North America and the southern hemisphere; in California it fruits through the winter.
toxicity:
  effect: Amatoxins destroy the liver and damage the kidneys. Half a cap can kill an adult, and cooking, drying or freezing does not remove the poison.
  onset: Violent vomiting and diarrhoea usually after 6–24 hours, occasionally sooner or later. A false recovery follows, then liver failure from the second to the fourth day. Call emergency services without waiting for symptoms.
lookAlikes:
  agaricus-campestris: The death cap keeps white gills, drops white spores and stands in a bag; it can be white and grow on lawns near trees. The field mushroom has pink, then chocolate gills, brown spores and no bag.
  agaricus-arvensis: Pale death caps have white gills, white spores and a bag at the base. The horse mushroom has no bag, smells of aniseed and drops dark brown spores, but its gills are nearly white in the button stage.
  russula-virescens: The death cap has a smooth, streaked cap and a fibrous stem with a ring and a bag. The greencracked brittlegill has a matt, cracked cap and a bare stem that snaps like chalk. Cutting the stem leaves the bag unseen in the soil.
  russula-cyanoxantha: The death cap has free gills and a fibrous stem with a ring and a bagged bulb. Green forms of the charcoal burner have attached gills and a stem that snaps cleanly, with no ring, bulb or bag.
  volvariella-volvacea: Both stand in a bag. The death cap has a ring and white gills and spores; the paddy straw mushroom has no ring, and its gills and spores turn pink. Closed buttons are nearly identical, and the mistake has killed many people.
  amanita-citrina: The death cap has a streaked, usually bare cap, a loose bag and a sweetish smell. The false death cap has flat patches on the cap, a round bulb with a rim, and smells of raw potato.
  amanita-caesarea: The death cap has white gills and a whitish stem; in Caesar's mushroom the gills, ring and stem are golden yellow. Closed eggs of the two look the same from outside.
  tricholoma-equestre: The death cap has free white gills, a ring and a bag. The yellow knight has notched, bright yellow gills and a bare stem. Both have killed.
  tricholoma-portentosum: Both have a radially streaked cap. The death cap has free gills, a ring and a bag at the base; the charbonnier has notched gills with a yellow tinge and neither ring nor bag.
  amanita-fulva: Both stand in a bag. The death cap has an ungrooved cap margin and a ring, though the ring can be lost and the cap can be bronze. The tawny grisette has a deeply grooved margin and never a ring.
