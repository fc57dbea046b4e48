description: The warm-weather counterpart of the oyster mushroom, paler, thinner and more clearly stalked. Its edges turn yellow as it ages or dries.
features:
  cap: 4–12 cm, fan- or lung-shaped, smooth, cream to pale grey-beige.
  gills: Crowded, white to cream, running down the stem.
  stem: 1–4 cm, white, off-centre or at the side; no ring.
  sporePrint: White to pale lilac grey.
  flesh: White and elastic, thickest above the stem; often smells faintly of aniseed.
habitat: In tiers on dead beech, birch and aspen; in western North America also on conifers.
lookAlikes:
  pleurocybella-porrigens: Angel's wings are pure white, almost translucent and stemless, and grow on rotten conifers. The pale oyster is cream, fleshier and short-stalked. The wood alone does not separate them, since the pale oyster sometimes grows on conifers too.
  pleurotus-ostreatus: The pale oyster is cream and thin, yellows with age and fruits in summer. The oyster mushroom is grey to brown and thick, and fruits in cold weather.
  omphalotus-illudens: The eastern jack-o'-lantern has orange gills and flesh and long stems. The pale oyster has whitish gills and flesh and a short side stem.
