description: A felty, cinnamon-beige milkcap whose milk is as clear as water. More than 400 people were poisoned by it near Leipzig in 1949.
features:
  cap: 4–15 cm, dry and velvety to finely scaly, beige to cinnamon, sunken in the centre and hardly banded.
  gills: Cream, then ochre, running slightly down the stem; the milk is scant and colourless.
  stem: 3–10 cm, pinkish ochre to orange-brown, without pits, hollow with age.
  sporePrint: Cream to pale tan.
  flesh: Brittle and buff, never greening. Smells of fenugreek or stock cubes, most strongly as it dries.
habitat: In bog moss and on wet, acid ground under pine, spruce and birch.
toxicity:
  effect: Irritants, probably sesquiterpenes, cause vomiting, heavy diarrhoea, dizziness and chills.
  onset: Usually after 15 minutes to 1 hour.
lookAlikes:
  lactarius-deliciosus: The fenugreek milkcap has colourless milk, a dry, felty cap and a spicy smell. The saffron milkcap has orange milk, a banded cap and a pitted stem, and stains green.
