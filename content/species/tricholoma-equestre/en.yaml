description: A yellow-gilled knight of sandy pine woods that older books recommend and some markets still sell. It has since been linked to fatal muscle breakdown in France, Poland and Lithuania.
features:
  cap: 5–12 cm, yellow to olive-yellow with a brownish centre, sticky and often coated in sand.
  gills: Bright sulphur yellow, crowded and notched.
  stem: 4–10 cm, yellow and solid, without ring, veil or bag.
  sporePrint: White.
  flesh: Whitish, yellow beneath the skin. Floury smell.
habitat: Half buried in poor, sandy soil under pine; related forms grow with aspen and spruce.
toxicity:
  effect: An unidentified toxin can break down skeletal and heart muscle, especially after repeated meals. Heart or kidney failure can be fatal.
  onset: Weakness, muscle pain, sweating and dark urine usually after 1–3 days, sometimes later. Call emergency services without waiting for symptoms.
lookAlikes:
  tricholoma-portentosum: The yellow knight has a yellow cap and stem and bright yellow gills. The charbonnier, in the same pine woods, has a dark grey, streaked cap, and its gills and stem are white with only a yellow tinge.
