description: A chestnut-capped bolete of conifer woods whose pale yellow pores turn blue-green under a thumb. It often carries on well after the ceps have finished.
features:
  cap: 5–15 cm, convex, bay to chocolate brown; velvety when dry, sticky when wet.
  gills: Angular pores, cream, then greenish yellow, bruising blue-green.
  stem: 5–12 cm, cylindrical, streaked brown on a paler ground; no net and no ring.
  sporePrint: Olive brown.
  flesh: Whitish to pale yellow, turning faintly blue above the tubes; slight fruity smell.
habitat: In needle litter and moss under spruce and pine on acid soil, sometimes on rotten stumps, less often with beech.
toxicity:
  effect: Causes stomach upset when raw or undercooked. It also concentrates radioactive caesium, which is still raised in areas of Chernobyl fallout.
  onset: Stomach symptoms usually begin within 4 hours.
lookAlikes:
  tylopilus-felleus: The bay bolete has yellowish pores that bruise blue and no net on the stem. The bitter bolete has white to pink pores that never turn blue, and a coarse dark net.
  paxillus-involutus: From above, a wet brown rollrim can pass for a bay bolete. Underneath, the rollrim has gills that bruise brown, and the bay bolete has pores that bruise blue.
