description: A spring fungus whose red-brown cap is folded like a brain. Despite its Latin name and old traditions, it has killed many people.
features:
  cap: 5–12 cm, irregularly rounded, with winding folds, chestnut to dark red-brown.
  gills: None; spores form on the outside of the folds, which are not true pits.
  stem: 2–6 cm, whitish to flesh-coloured, furrowed, with irregular chambers.
  sporePrint: Whitish to yellowish buff.
  flesh: Thin, waxy and brittle, showing several cavities when cut; faint fruity smell.
habitat: Sandy pine woods, clear-fells, timber yards and disturbed track sides.
toxicity:
  effect: Gyromitrin breaks down into monomethylhydrazine, which damages the liver, kidneys, blood and brain. Boiling and drying do not reliably remove it, and the vapour is poisonous too.
  onset: Vomiting and headache usually after 5–12 hours, sometimes 2–24; jaundice, seizures and coma can follow within days.
lookAlikes:
  gyromitra-infula: The false morel fruits in spring and is folded all over like a brain. The hooded false morel fruits mainly in autumn and has a smoother cap of two to four raised lobes. Both are poisonous.
  verpa-bohemica: The false morel has a broad, brain-like cap on a short chambered stem. The wrinkled thimble morel has a small bell-shaped cap on a long stem with cottony stuffing. Both are poisonous.
