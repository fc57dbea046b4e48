description: A soft, grey-white mushroom that smells of fresh dough and often grows where ceps do. Dangerously poisonous white funnels look almost the same.
features:
  cap: 3–10 cm, white to pale grey, matt like kid leather; irregular, with a wavy, inrolled margin.
  gills: Running far down the stem, white, then pink; easily pushed off the cap.
  stem: 2–6 cm, white, often off-centre, without a ring.
  sporePrint: Pink to brownish pink.
  flesh: White, soft and crumbly. Strong smell of wet flour.
habitat: In grassy, mossy spots and along paths in open broadleaf and conifer woods.
lookAlikes:
  entoloma-sinuatum: Both have pink spores and a floury smell. The miller is small and soft, with gills running down the stem; the livid pinkgill is large and firm, with notched gills.
