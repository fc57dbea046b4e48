description: A hard, brown-scaled knight with a sheathing ring and a penetrating, spicy smell. In Europe it grows mainly in old Nordic pine forest, and it is in decline worldwide.
features:
  cap: 6–20 cm, cream beneath flat brown fibrous scales; margin long inrolled.
  gills: White to cream, crowded and notched, spotted brown with age.
  stem: 7–15 cm, hard and deeply buried, white above the woolly ring and banded brown below. No bulb or bag.
  sporePrint: White.
  flesh: White, dense and stringy. Strong smell of cinnamon and fruit.
habitat: In dry, lichen-rich pine forest on poor, sandy soil; very rare in central Europe.
lookAlikes:
  tricholoma-pardinum: The matsutake has brown scales, a ring and a spicy smell. The tiger knight has grey scales, a bare stem and a floury smell.
  amanita-pantherina: The matsutake has fixed, fibrous scales, notched gills and a tapering base. The panther cap has loose white warts, free gills and a collared bulb.
