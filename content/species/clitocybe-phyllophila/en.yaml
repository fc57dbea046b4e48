description: A chalk-white woodland funnel that is rich in muscarine. Its gills and spores can have a pink tinge, so pink does not prove that a find is the miller.
features:
  cap: 3–10 cm, domed, then flat or slightly sunken, with a white frosting over pinkish buff; margin wavy with age.
  gills: Crowded, whitish, then cream with a pink tinge; broadly attached or running slightly down the stem.
  stem: 3–8 cm, whitish to beige and fibrous, without a ring. White felt binds leaves to the base.
  sporePrint: Whitish to cream, often tinged pink or buff.
  flesh: White, watery and elastic. Sweetish or rancid smell, sometimes floury.
habitat: In rings and tufts in the litter of broadleaf and conifer woods, sometimes on garden compost.
toxicity:
  effect: Muscarine causes sweating, drooling, vomiting, a slow pulse and laboured breathing. Large amounts can endanger life; hospitals have an antidote.
  onset: Usually after 15 minutes to 2 hours. Call emergency services at once.
lookAlikes:
  clitopilus-prunulus: The frosty funnel has elastic flesh and gills that barely run down the stem. The miller has crumbly flesh and gills that run far down. They share the same woods, and both can smell floury and drop pinkish spores, so only a microscope settles it.
  hygrophorus-eburneus: The frosty funnel is dry, with thin, crowded gills. The ivory woodwax, under the same beeches, is slimy when damp and has thick, widely spaced gills.
