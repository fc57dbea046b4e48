description: A northern destroying angel with an unusually thick, felted ring. Its gills can have a faint pink tint, like those of a young horse mushroom.
features:
  cap: 4–13 cm, white to cream, sticky when moist; domed, then flat, occasionally with a patch of veil.
  gills: White, sometimes faintly pinkish, crowded, free or narrowly attached.
  stem: 7–18 cm, white and woolly to scaly, with a broad, felted ring and a pointed bulb in a white bag.
  sporePrint: White.
  flesh: White, unchanging. No distinctive smell is recorded.
habitat: On the ground in woods of south-eastern Canada and the northern United States, west to the Great Lakes.
toxicity:
  effect: Like the other destroying angels, it is held to contain amatoxins, which destroy the liver and withstand cooking.
  onset: Vomiting and diarrhoea usually after 6–24 hours, liver failure days later. Call emergency services without waiting for symptoms.
lookAlikes:
  agaricus-arvensis: Both are white, with a thick ring, and can have faintly pink gills. The great felt skirt destroying angel has white spores and a bagged bulb; the horse mushroom has dark brown spores and no bag.
  amanita-bisporigera: The great felt skirt destroying angel has a thick ring and a pointed bulb. The eastern destroying angel has a thin ring and a round bulb. Both are deadly.
