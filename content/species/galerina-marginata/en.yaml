description: A small honey-brown mushroom of dead wood that holds the same poisons as the death cap. It peaks in autumn but can appear in any month, even within tufts of other species.
features:
  cap: 1–6 cm, domed to flat, amber brown and finely lined at the edge when moist, drying to pale ochre.
  gills: Narrow and crowded, pale ochre, then rusty brown, broadly attached.
  stem: 2–8 cm, slender, with a thin ring that may vanish; below it brown with flat, silvery lengthwise fibres.
  sporePrint: Rust brown.
  flesh: Thin and brownish; often smells of flour when crushed.
habitat: Singly or in tufts on rotten conifer and broadleaf wood, on wood chips, and in moss over buried wood.
toxicity:
  effect: Amatoxins destroy the liver and can kill. Cooking, drying and freezing do not remove them.
  onset: Vomiting and diarrhoea after 6–24 hours, then a false recovery, with liver failure after 2–4 days. Call for help before symptoms start.
lookAlikes:
  psilocybe-semilanceata: The funeral bell has rust-brown spores, a domed cap and usually a ring zone, and grows from wood, which may be buried. The liberty cap has purple-black spores, a pointed cap and no ring, and grows in pasture.
