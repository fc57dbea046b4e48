description: The white matsutake of western North America, long included in Tricholoma magnivelare. Smith's amanita grows in the same ground and has put many of its pickers on dialysis.
features:
  cap: 5–20 cm, white, developing flat cinnamon fibres and stains; margin inrolled when young.
  gills: White, crowded, notched or attached, staining rusty.
  stem: 4–15 cm, very hard, sheathed up to a thick, flaring ring and tapering to a base coated in grey soil. No bulb.
  sporePrint: White.
  flesh: White and dense, pulling apart in strings. Strong smell of cinnamon with a musty note.
habitat: Under litter in pine, Douglas fir, hemlock and tanoak forest on sand or pumice, from British Columbia to California.
lookAlikes:
  amanita-phalloides: The western matsutake has attached gills, a hard, tapering stem and a cinnamon smell. A pale death cap has free gills and a bulb in a bag.
