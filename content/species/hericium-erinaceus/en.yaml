description: A single white cushion hung with long, soft spines, often high on a trunk. It is rare in Europe and protected by law in several countries, including Britain and Poland.
features:
  cap: An unbranched cushion 10–30 cm across, white, yellowing with age.
  gills: Dense, hanging spines, 1–5 cm long.
  stem: None, or a short plug into the wood.
  sporePrint: White.
  flesh: White, spongy and fibrous, slowly yellowing; mild smell.
habitat: In wounds of old beeches and oaks and on their fallen trunks, mainly in ancient woodland.
lookAlikes:
  hydnum-repandum: Lion's mane is a capless cushion of long spines on wood. The wood hedgehog stands on the ground and has a stem, a cap and short spines.
