description: A slender, brilliant red-orange amanita with yellow gills, rising from a white bag. It is the counterpart of Caesar's mushroom in eastern North America. Yellow gills are not proof, since Amanita parcivolvata, a bagless relative of the fly agaric, has them too.
features:
  cap: 8–15 cm, scarlet, fading to orange and yellow from the deeply grooved margin; bare, with a central bump.
  gills: Yellow to orange-yellow, crowded, free or nearly so.
  stem: 9–15 cm, yellow with orange chevrons and an orange skirt. No bulb, but a large white bag.
  sporePrint: White.
  flesh: Whitish to pale yellow, unchanging. No distinct smell.
habitat: With oak and pine in woods from south-eastern Canada to the mountains of Mexico.
lookAlikes:
  amanita-phalloides: Jackson's slender Caesar has yellow gills and a red cap with a grooved margin. The death cap has white gills and an ungrooved, greenish to bronze cap. Their closed eggs look alike.
