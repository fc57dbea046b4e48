description: Dense tufts of sulphur-yellow caps with greenish gills. It is among the commonest mushrooms on stumps and often shares them with other tufted species.
features:
  cap: 2–7 cm, convex, smooth and dry, sulphur yellow with an orange-brown centre.
  gills: Very crowded, sulphur yellow, then olive green and finally purplish black.
  stem: 4–10 cm, slender, curved, yellow with a rusty base; a faint ring zone darkens with spores.
  sporePrint: Purple-brown.
  flesh: Thin and sulphur yellow, brownish in the stem base; musty smell.
habitat: On stumps, roots and fallen trunks of both broadleaf trees and conifers.
toxicity:
  effect: Fasciculols cause severe vomiting and diarrhoea. Impaired vision, paralysis and liver damage have been reported, rarely with a fatal outcome.
  onset: From 30 minutes to as late as 10 hours.
lookAlikes:
  galerina-marginata: The sulphur tuft is yellow, with greenish gills and purple-brown spores. The funeral bell is honey brown, with ochre gills and rust-brown spores. Both are poisonous.
