description: Huge rosettes of banded brown fans around the base of old beeches. It rots the roots, and blackens wherever it is handled.
features:
  cap: Rosettes 40–100 cm across, of fans each 10–30 cm wide, banded in ochre and brown with a pale edge.
  gills: Minute cream pores that turn brown, then black, some minutes after bruising.
  stem: Short stalks that merge into a knobbly base.
  sporePrint: White.
  flesh: White and fibrous, slowly blackening, leathery with age; sourish mushroom smell.
habitat: At the base of beech trees and stumps or over their roots, less often with oak or lime.
toxicity:
  effect: Causes stomach upset when raw or old, and in some people even when cooked.
  onset: Usually within a few hours.
lookAlikes: {}
