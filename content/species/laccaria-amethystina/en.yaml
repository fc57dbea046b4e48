description: A small mushroom that is deep violet all over when wet and fades almost to white as it dries. It concentrates arsenic and radioactive caesium from the soil.
features:
  cap: 2–6 cm, violet, drying pale lilac-grey; domed, then flat with a scurfy, dimpled centre.
  gills: Violet, thick and widely spaced, dusted white by the spores.
  stem: 4–10 cm, violet with whitish fibres, tough and often twisted, without ring or veil.
  sporePrint: White to very pale lilac.
  flesh: Thin and lilac. No distinct smell.
habitat: In troops in leaf litter and moss, especially under beech.
lookAlikes:
  mycena-pura: The amethyst deceiver has thick, widely spaced, deep violet gills and a tough, fibrous stem. The lilac bonnet has paler, closer gills, a smooth, brittle stem and a radish smell.
