description: A thin, fox-brown funnel that grows in crowded rings late in the year. It is so like the paralysis funnel that many guides now warn against gathering it.
features:
  cap: 4–10 cm, funnel-shaped, orange-tan to red-brown, smooth, often with darker water spots.
  gills: Cream to pale tawny, very crowded, running far down the stem.
  stem: 3–6 cm, paler than the cap, with a woolly base and no ring.
  sporePrint: White to cream.
  flesh: Thin, pliant and pale buff. Faint sourish smell.
habitat: In rings and clusters in needle and leaf litter.
lookAlikes:
  paralepistopsis-amoenolens: The tawny funnel is deeply funnelled and smells faintly sour. The paralysis funnel is flatter and smells strongly of jasmine or ripe pears. Only a microscope separates them reliably.
