description: A small, butter-yellow amanita with white patches and a ring that soon disappears. The name covers several close species whose strength of poison varies widely.
features:
  cap: 3–10 cm, pale to ochre yellow, with loose white patches and a shortly grooved margin.
  gills: White, crowded, free or narrowly attached.
  stem: 5–12 cm, white, with a flimsy ring that is often missing and a small bulb with a low rim.
  sporePrint: White.
  flesh: White, yellowish under the cap skin, unchanging. No potato smell.
habitat: On sandy, acid soil, mainly under pine and spruce; in mild regions also in winter.
toxicity:
  effect: Ibotenic acid and muscimol can cause vomiting, confusion, seizures and coma. Deaths have been attributed to mushrooms of this group.
  onset: Usually after 30 minutes to 3 hours.
lookAlikes:
  amanita-citrina: The jewelled amanita has a grooved cap margin, a fleeting ring and little smell. The false death cap has an ungrooved margin, a lasting ring, a much larger bulb and a potato smell.
