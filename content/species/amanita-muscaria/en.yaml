description: The red, white-spotted toadstool of picture books. Rain can wash off the warts and fade the cap to orange, and yellow forms are common in North America.
features:
  cap: 8–20 cm, scarlet to orange or yellow, with loose white warts; the margin is grooved with age.
  gills: White, crowded and free.
  stem: 8–20 cm, white, with a floppy ring and a bulb circled by rows of warts.
  sporePrint: White.
  flesh: White, with a yellow-orange layer just under the cap skin. Little smell.
habitat: With birch, spruce and pine on acid soil, in woods, on heaths and in plantations.
toxicity:
  effect: Ibotenic acid and muscimol act on the brain, causing vomiting, confusion, twitching and deep drowsiness. Severe cases bring seizures and coma; deaths are rare but recorded.
  onset: Usually after 30 minutes to 3 hours; the effects can last a day.
lookAlikes:
  amanita-caesarea: The fly agaric has white gills, a white stem and a warty bulb, even when rain has washed its cap bare. Caesar's mushroom has yellow gills and a yellow stem in a large white bag.
  amanita-jacksonii: The fly agaric has white gills and rings of warts around its bulb. Jackson's slender Caesar has yellow gills, an orange-patterned yellow stem and a white bag.
  amanita-rubescens: A faded fly agaric is yellow-orange under the cap skin and never reddens. The blusher has a brownish-pink cap, a grooved ring and flesh that turns wine-pink where damaged.
