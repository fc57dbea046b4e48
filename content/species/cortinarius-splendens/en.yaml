description: A slimy webcap that is vivid yellow inside and out and has a sharply rimmed bulb. It has been linked to severe kidney failure in France.
features:
  cap: 3–8 cm, sulphur to chrome yellow with tawny spots at the centre, slimy when wet.
  gills: Bright yellow, then rusty; crowded and notched.
  stem: 3–7 cm, yellow, with rusty cobweb fibres and a rimmed bulb on yellow mycelium.
  sporePrint: Rust brown.
  flesh: Bright yellow throughout. Little smell.
habitat: Under beech on chalk and limestone; a very close relative grows with spruce.
toxicity:
  effect: Blamed for life-threatening kidney failure resembling orellanine poisoning. The toxin has not been identified.
  onset: Delayed by days, possibly by two weeks or more. Call emergency services without waiting for symptoms.
lookAlikes:
  tricholoma-equestre: The splendid webcap has yellow flesh, a rimmed bulb, a cobweb veil and rusty spores. The yellow knight has whitish flesh, no veil and white spores. Both are life-threatening.
