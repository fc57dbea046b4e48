description: The most widespread yellow morel of North America, grey when young and straw-coloured later. Its season moves north with the spring, from March in the south to June in Canada.
features:
  cap: 4–12 cm tall, egg-shaped, grey ageing to yellow-tan; its lower edge is fused to the stem.
  gills: None; spores form in irregular pits between ridges that stay pale.
  stem: 3–12 cm, whitish, finely granular and hollow, often swollen at the base.
  sporePrint: Cream to orange-yellow.
  flesh: Thin and brittle, around one continuous hollow; earthy smell.
habitat: Around dying elms, under ash, cottonwood and tulip trees, and in old apple orchards.
toxicity:
  effect: Raw or undercooked morels cause severe vomiting and diarrhoea, and deaths are on record. Large amounts can cause unsteadiness even when cooked, and stomach upset is reported with alcohol. Specimens from old orchards can hold lead and arsenic.
  onset: Stomach symptoms usually within 5 hours, often in the first; nervous symptoms after about 12 hours.
lookAlikes:
  gyromitra-esculenta: The false morel is red-brown, folded like a brain and chambered inside. The American yellow morel is grey to yellow, pitted like a sponge and has one continuous hollow.
  verpa-bohemica: The wrinkled thimble morel has a wrinkled cap hanging free over a cotton-filled stem. The American yellow morel has a pitted cap fused to an empty stem.
