description: A tiny woodland dapperling with chestnut scales on cap and stem. It is reported to contain the same poisons as the death cap.
features:
  cap: 2–4 cm, bell-shaped then flat, with small chestnut scales on a cream to ochre ground.
  gills: White to cream, free or nearly so, staining rusty with age.
  stem: 3–6 cm, slender, with orange-brown scales below a faint ring zone.
  sporePrint: White.
  flesh: Thin, cream in the cap and orange-brown in the stem. Sweetish, musty smell.
habitat: Singly or in small groups on rich soil in woods, often beside paths.
toxicity:
  effect: Treated as deadly because of amatoxins, which destroy the liver and are not removed by cooking.
  onset: Amatoxin poisoning usually starts after 6–24 hours, with liver failure days later. Call emergency services without waiting for symptoms.
lookAlikes:
  lepiota-cristata: The chestnut dapperling has a scaly stem with no true ring. The stinking dapperling has a whiter cap, a smooth stem with a small ring and a rubbery smell. Both are poisonous.
  macrolepiota-procera: The chestnut dapperling is at most 4 cm wide and has no true ring. The parasol is far taller even while closed, and has a thick ring that slides.
